import { englishProblems } from '@turnlark/rules/locales/en';
import auth from './en/auth.json';
import checkin from './en/checkin.json';
import common from './en/common.json';
import guest from './en/guest.json';
import locations from './en/locations.json';
import manage from './en/manage.json';
import shell from './en/shell.json';
import sync from './en/sync.json';
import waitlist from './en/waitlist.json';

/** One namespace per area of the app. */
export const english = {
  auth,
  checkin,
  common,
  guest,
  locations,
  manage,
  problems: englishProblems,
  shell,
  sync,
  waitlist,
};
