import { fieldRefusal } from '@turnlark/rules/refusal';
import { entryEditSchema } from '@turnlark/rules/schemas/entry';
import { parseInput } from '@turnlark/rules/schemas/parse';
import { Router, type RequestHandler, type Response } from 'express';
import type { ServerContext } from '../../src/context';
import type { LineWriter } from '../../src/line/types';
import { readForm, refusePost } from '../form/posts';
import type { SentForm } from '../form/state';
import { findLocation } from '../join/findLocation';
import { wordsFor } from '../page/language';
import { sendPage } from '../page/sendPage';
import { findGuestLink, roomPathOf, type GuestLink } from '../room/queries';
import { signatureFromForm } from './sentSignature';
import { WaiverPage, type WaiverPageProps } from './WaiverPage';

function sendWaiver(response: Response, props: WaiverPageProps): void {
  const { words, location } = props;
  sendPage(response, {
    language: words.language,
    title: `${words.waiver.title} · ${location.name}`,
    script: 'waiver',
    content: <WaiverPage {...props} />,
  });
}

async function sign(line: LineWriter, link: GuestLink, sent: SentForm): Promise<void> {
  const { signature } = parseInput(entryEditSchema, { signature: signatureFromForm(sent) });
  if (!signature) throw fieldRefusal('signature', 'signatureNeeded');
  await line.write({
    locationId: link.locationId,
    command: { type: 'edit', entryId: link.entryId, input: { signature } },
    actor: 'guest',
  });
}

export function waiverRoutes({ db, line, log }: ServerContext): Router {
  const answer: RequestHandler = async (request, response, next) => {
    const link = await findGuestLink(db, request.params.token);
    if (!link) return next();
    const location = await findLocation(db, link.publicSlug);
    const roomPath = roomPathOf(link);
    if (!link.waiverPending || !location.waiverText) return response.redirect(303, roomPath);

    const words = wordsFor(request);
    const page = { words, location, roomPath, sent: { ...(request.body as SentForm | undefined) } };
    if (request.method !== 'POST') return sendWaiver(response, { ...page, errors: {} });
    try {
      await sign(line, link, page.sent);
      response.redirect(303, roomPath);
    } catch (error) {
      const { status, errors } = refusePost(log, error, words.language);
      sendWaiver(response.status(status), { ...page, errors });
    }
  };
  return Router().get('/:token/waiver', answer).post('/:token/waiver', readForm, answer);
}
