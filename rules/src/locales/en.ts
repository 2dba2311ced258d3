import accounts from './en/accounts.json';
import checkIn from './en/checkIn.json';
import general from './en/general.json';
import line from './en/line.json';
import team from './en/team.json';
import analytics from './en/analytics.json';
import exporting from './en/exporting.json';
import importing from './en/importing.json';
import webhooks from './en/webhooks.json';
import gateway from './en/gateway.json';
import server from './en/server.json';

/** The wording of each problem code, as i18next resources for the app and the server. */
export const englishProblems = {
  ...general,
  ...accounts,
  ...line,
  ...checkIn,
  ...team,
  ...analytics,
  ...exporting,
  ...importing,
  ...webhooks,
  ...gateway,
  ...server,
};
