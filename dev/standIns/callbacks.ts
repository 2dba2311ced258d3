import type { Settings } from '../../server/src/settings';

/** Calls the server as a real gateway would, with a guest's reply or a delivery report. */
export function callBack(
  { port, gatewayToken }: Settings,
  path: '/inbound' | '/status',
  body: object,
): Promise<Response> {
  return fetch(`http://127.0.0.1:${port}${path}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${gatewayToken}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}
