import { englishProblems } from '@turnlark/rules/locales/en';
import analytics from './en/analytics.json';
import appointments from './en/appointments.json';
import auth from './en/auth.json';
import checkin from './en/checkin.json';
import common from './en/common.json';
import display from './en/display.json';
import draws from './en/draws.json';
import exporting from './en/exporting.json';
import fields from './en/fields.json';
import guest from './en/guest.json';
import importing from './en/importing.json';
import integrations from './en/integrations.json';
import kiosk from './en/kiosk.json';
import lineTools from './en/lineTools.json';
import locations from './en/locations.json';
import manage from './en/manage.json';
import pickers from './en/pickers.json';
import privacy from './en/privacy.json';
import profile from './en/profile.json';
import settings from './en/settings.json';
import shell from './en/shell.json';
import sync from './en/sync.json';
import team from './en/team.json';
import texts from './en/texts.json';
import waitlist from './en/waitlist.json';
import webhooks from './en/webhooks.json';

/** One namespace per area of the app. */
export const english = {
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
  problems: englishProblems,
};
