import { GATEWAY_TOKEN, startTestServer } from '../support/server';

void startTestServer().then((server) => {
  process.on('message', () =>
    process.send!({ texts: server.gateway.sent, mails: server.mailer.sent }),
  );
  process.on('disconnect', () => void server.close());
  process.send!({ url: server.url, gatewayToken: GATEWAY_TOKEN });
});
