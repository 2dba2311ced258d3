import type { Response } from 'express';
import { Headline, type Emblem } from './Headline';
import { wordsFor } from './language';
import { sendPage } from './sendPage';
import { Shell } from './Shell';
import type { Words } from './words';

type NoticeName = keyof Words['notices'];

const EMBLEMS: Record<NoticeName, Emblem> = {
  repeated: { icon: 'message', tone: 'success' },
  repeatedWithWaiver: { icon: 'message', tone: 'warning' },
  linePaused: { icon: 'clock', tone: 'warning' },
  lineClosed: { icon: 'clock', tone: 'neutral' },
  locationArchived: { icon: 'clock', tone: 'neutral' },
  outsideHours: { icon: 'calendar', tone: 'brand' },
  lineFull: { icon: 'group', tone: 'warning' },
  unknownLink: { icon: 'unlink', tone: 'neutral' },
  unreadable: { icon: 'warning', tone: 'warning' },
  fault: { icon: 'warning', tone: 'warning' },
};

/** A page that only says something. Its action, if it has one, opens the same address afresh. */
export function sendNotice(
  response: Response,
  name: NoticeName,
  heading = 'Turnlark',
  keyFact?: string,
): void {
  const words = wordsFor(response.req);
  const notice: { title: string; body: string; action?: string } = words.notices[name];
  sendPage(response, {
    language: words.language,
    title: `${notice.title} · ${heading}`,
    content: (
      <Shell heading={heading}>
        <section class="card">
          <Headline {...EMBLEMS[name]} title={notice.title} body={notice.body}>
            {keyFact && <p class="key-fact">{keyFact}</p>}
          </Headline>
        </section>
        {notice.action && (
          <a class="button outline" href={response.req.originalUrl}>
            {notice.action}
          </a>
        )}
      </Shell>
    ),
  });
}
