import { spanishProblems } from '@turnlark/rules/locales/es';
import analytics from './es/analytics.json';
import appointments from './es/appointments.json';
import auth from './es/auth.json';
import checkin from './es/checkin.json';
import common from './es/common.json';
import display from './es/display.json';
import draws from './es/draws.json';
import exporting from './es/exporting.json';
import fields from './es/fields.json';
import guest from './es/guest.json';
import importing from './es/importing.json';
import integrations from './es/integrations.json';
import kiosk from './es/kiosk.json';
import lineTools from './es/lineTools.json';
import locations from './es/locations.json';
import manage from './es/manage.json';
import pickers from './es/pickers.json';
import privacy from './es/privacy.json';
import profile from './es/profile.json';
import settings from './es/settings.json';
import shell from './es/shell.json';
import sync from './es/sync.json';
import team from './es/team.json';
import texts from './es/texts.json';
import waitlist from './es/waitlist.json';
import webhooks from './es/webhooks.json';

/** Latin American Spanish. The translation is model-written: see es/README.md. */
export const spanish = {
  analytics,
  appointments,
  auth,
  checkin,
  common,
  display,
  draws,
  exporting,
  fields,
  guest,
  importing,
  integrations,
  kiosk,
  lineTools,
  locations,
  manage,
  pickers,
  privacy,
  profile,
  settings,
  shell,
  sync,
  team,
  texts,
  waitlist,
  webhooks,
  problems: spanishProblems,
};
