import accounts from './es/accounts.json';
import checkIn from './es/checkIn.json';
import general from './es/general.json';
import line from './es/line.json';
import team from './es/team.json';
import analytics from './es/analytics.json';
import exporting from './es/exporting.json';
import importing from './es/importing.json';
import webhooks from './es/webhooks.json';
import gateway from './es/gateway.json';
import server from './es/server.json';

/** The problem codes in Latin American Spanish. The translation is model-written. */
export const spanishProblems = {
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
