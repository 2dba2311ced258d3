import getPort from 'get-port';
import { expect, test } from 'vitest';
import { createHttpGateway } from '../../server/src/adapters/httpGateway';
import { GATEWAY_TOKEN, newBusiness } from '../support';
import { hasKannel, startKannel } from '../support/kannel';
import { startOwnServer } from './texting';

const skipped = !hasKannel && !process.env.REQUIRE_KANNEL;
if (skipped)
  process.stderr.write(
    'Skipping the Kannel round trip: kannel and kannel-extras are not installed.\n',
  );

test.skipIf(skipped)(
  'texts go through Kannel whole, and receipts and replies come back',
  async () => {
    const port = await getPort({ host: '127.0.0.1' });
    const publicUrl = `http://127.0.0.1:${port}`;
    const kannel = await startKannel(publicUrl);
    const gateway = createHttpGateway(
      { publicUrl, gatewayProfile: 'gateways/kannel.json', gatewayToken: GATEWAY_TOKEN },
      kannel.environment,
    );
    const business = await newBusiness(
      await startOwnServer({ settings: { port }, parts: { gateway } }),
    );

    const { id, phone } = await business.addGuest({ name: 'Zoë 李' });
    const long = 'Tables 1+2 & the café are 100% free. '.repeat(6).slice(0, 199) + '!';
    await business.api.call('sendMessage', { id, input: { body: long } });
    await business.act(id, 'notify');
    const thread = async () => (await business.readEntry(id)).messages;
    const bodies = (await thread()).map(({ body }) => body);
    expect(bodies).toEqual(['Zoë 李', long, 'Zoë 李'].map((part) => expect.stringContaining(part)));
    await expect.poll(() => kannel.textsTo(phone!)).toEqual(bodies);
    await expect.poll(thread).toMatchObject(bodies.map(() => ({ status: 'delivered' })));

    kannel.reply(phone!, 'Y');
    await expect.poll(() => business.readEntry(id)).toMatchObject({ status: 'confirmed' });
    kannel.replyInUcs2(phone!, '谢谢 & à bientôt');
    await expect.poll(thread).toContainEqual(expect.objectContaining({ body: '谢谢 & à bientôt' }));
  },
);
