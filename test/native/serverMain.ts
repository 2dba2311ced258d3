import { GATEWAY_TOKEN, startTestServer } from '../support/server';

void startTestServer().then((server) => {
  process.on('message', () => process.send!(server.gateway.sent));
  process.on('disconnect', () => void server.close());
  process.send!({ url: server.url, gatewayToken: GATEWAY_TOKEN });
});
