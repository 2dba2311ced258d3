import { chooseAddresses } from './addresses';
import { serveApp } from './appServer';
import { HOW_TO_SIGN_IN } from './demo/logins';
import { AWAITING_REPLY_PHONE } from './demo/visits/inLine';
import { runCommand } from './runCommand';

await runCommand(async () => {
  const addresses = await chooseAddresses(false);
  const welcome = `
The Turnlark demo is running at ${addresses.appUrl}

${HOW_TO_SIGN_IN}

It has no server or database: no text or mail leaves the page, and a reload starts afresh.
To reply as a guest, type this in the browser's console:

  replyAsGuest('${AWAITING_REPLY_PHONE}', 'Y')

It takes a minute to build when it is first opened. Ctrl-C stops it.
`;
  await serveApp('dev', { ...addresses, serverUrl: '' }, welcome);
});
