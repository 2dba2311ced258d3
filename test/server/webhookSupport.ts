import { onTestFinished } from 'vitest';
import { newBusiness, waitUntil, type TestServer } from '../support';
import { startReceiver } from './webhookReceiver';

/** A new business whose webhook points at a receiver of its own. */
export async function newHookedBusiness(server: TestServer, settings = {}) {
  const receiver = await startReceiver();
  const business = await newBusiness(server, settings);
  const { api, locationId: id } = business;
  onTestFinished(async () => {
    // Or its retries would go to whatever takes the port next.
    if (server.httpServer.listening) await api.call('removeWebhook', { id });
    receiver.close();
  });
  const setUrl = (url: unknown) => api.send('setWebhook', { id, input: { url } });
  await setUrl(receiver.url);
  const readLog = () => api.call('listWebhookDeliveries', { id });
  return {
    ...business,
    ...(await api.call('revealWebhookSecret', { id })),
    id,
    receiver,
    setUrl,
    readLog,
    sendTest: () => api.call('testWebhook', { id }),
    /** The newest delivery, once it has had this many attempts. */
    attempted: (attempts: number) =>
      waitUntil(async () => {
        const [newest] = (await readLog()).deliveries;
        return newest?.attempts >= attempts && newest;
      }),
    settledLog: () =>
      waitUntil(async () => {
        const { pending, deliveries } = await readLog();
        return pending === 0 && deliveries;
      }),
  };
}
