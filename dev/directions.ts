import type { ServerContext } from '../server/src/context';
import { guestPageUrl } from '../server/src/links';
import type { Addresses } from './addresses';
import { DINING_ROOM } from './demo/locations';
import { HOW_TO_SIGN_IN } from './demo/logins';
import { PHONE_PATH } from './phone/types';
import { AWAITING_REPLY_PHONE } from './demo/visits/inLine';

/** Where to go and how to sign in, for the terminal. */
export async function directions(
  { db, settings }: ServerContext,
  { lan, appUrl, serverUrl }: Addresses,
): Promise<string> {
  const { publicSlug } = await db.Location.findByPk(DINING_ROOM.id, { rejectOnEmpty: true });
  const reply = JSON.stringify({ from: AWAITING_REPLY_PHONE, body: 'Y' });
  const onPhones = lan
    ? `Anyone on this network can open these links. In Expo Go, open ${appUrl.replace('http', 'exp')}`
    : 'To try it from a phone on this network: npm run dev -- --lan';

  return `
Turnlark is running.

  Staff app       ${appUrl}
  Join the line   ${guestPageUrl(settings, 'join', publicSlug)}
  Guest's phone   ${serverUrl}${PHONE_PATH}  (every text and mail lands here)

${HOW_TO_SIGN_IN}

Reply as a guest, the way a text gateway would:

  curl ${serverUrl}/inbound -H 'Authorization: Bearer ${settings.gatewayToken}' -H 'Content-Type: application/json' -d '${reply}'

${onPhones}
The staff app takes a minute to build when it is first opened. Ctrl-C stops everything.
`;
}
