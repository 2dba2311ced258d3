import { reusableAnswers } from '@turnlark/rules/fields';
import { formatPhone } from '@turnlark/rules/phones';
import { DAY_MS } from '@turnlark/rules/time';
import type { Entry } from '@turnlark/rules/types/entry';
import type { CookieOptions, Request, Response } from 'express';
import type { Database } from '../../src/db/database';
import type { LocationRow } from '../../src/db/models/locations';
import { GUEST_PATHS } from '../../src/links';
import type { SentForm } from '../form/state';
import { isLinkToken } from '../linkToken';
import { answersToForm } from './answers';

/** Holds the visit's link token and no details, so anonymizing the visit ends the prefill too. */
const COOKIE = 'lastVisit';
const REMEMBER_MS = 365 * DAY_MS;

function scopeOf({ publicSlug }: LocationRow): CookieOptions {
  return { path: `${GUEST_PATHS.join}/${publicSlug}`, httpOnly: true, sameSite: 'lax' };
}

export function rememberVisit(response: Response, location: LocationRow, guestUrl: string): void {
  response.cookie(COOKIE, guestUrl.split('/').at(-1), {
    secure: guestUrl.startsWith('https:'),
    maxAge: REMEMBER_MS,
    ...scopeOf(location),
  });
}

export function forgetVisit(response: Response, location: LocationRow): void {
  response.clearCookie(COOKIE, scopeOf(location));
}

/** The form as this browser last filled it in, without the signature. */
export async function recallVisit(
  db: Database,
  request: Request,
  location: LocationRow,
): Promise<SentForm | undefined> {
  const token: unknown = request.cookies[COOKIE];
  if (!isLinkToken(token)) return undefined;
  const [visit] = await db.rows<Pick<Entry, 'name' | 'phone' | 'channel' | 'fields'>>(
    'SELECT name, phone, channel, fields FROM entries WHERE guest_token = $1 AND location_id = $2',
    [token, location.id],
  );
  return (
    visit && {
      name: visit.name,
      phone: visit.phone && formatPhone(visit.phone, location.country),
      channel: visit.channel,
      ...answersToForm(reusableAnswers(location, visit.fields)),
    }
  );
}
