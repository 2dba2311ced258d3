import { STARTING_PACE } from '@turnlark/rules/line/quotes';
import { renderRichText } from '@turnlark/rules/richText';
import { Router } from 'express';
import type { ServerContext } from '../../src/context';
import { findLocation } from '../join/findLocation';
import { pageHeaders } from '../page/headers';
import { wordsFor } from '../page/language';
import { sendPage } from '../page/sendPage';
import { Replies } from './Replies';
import { Room } from './Room';
import type { RoomState, Venue } from './state';

function exampleRoom(name: string, venue: Venue): RoomState {
  return {
    revision: 0,
    venue,
    pace: STARTING_PACE,
    position: 4,
    entry: {
      name,
      partySize: 2,
      ticket: 42,
      appointmentAt: null,
      extraTimeMin: 0,
      waiverPending: false,
      stage: 'waiting',
      getsTexts: true,
      spot: { priority: false, sortKey: 0 },
    },
  };
}

/** A waiting room with a made-up guest and dead buttons, for the staff app to frame. */
export function previewRoutes({ db, settings }: ServerContext): Router {
  const headers = pageHeaders(settings.publicUrl, { framedBy: 'anyone' });
  return Router().get('/:slug/preview', ...headers, async (request, response) => {
    const location = await findLocation(db, request.params.slug);
    const words = wordsFor(request);
    const room = { words, state: exampleRoom(words.preview.guest, location), roomPath: '' };
    const replies = (
      <fieldset disabled>
        <Replies {...room} askToCancel={false} />
      </fieldset>
    );
    sendPage(response, {
      language: words.language,
      title: `${words.preview.title} · ${location.name}`,
      content: (
        <Room {...room} contentHtml={renderRichText(location.waitingRoomMd)} replies={replies}>
          <p class="caption freshness">{words.preview.caption}</p>
        </Room>
      ),
    });
  });
}
