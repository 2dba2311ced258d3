import { Readable } from 'node:stream';
import type { Response } from 'express';
import { inSlices } from '../inSlices';
import { sendStream } from './sendStream';

/** This many entries take about a millisecond to write. */
const PART = 250;

interface Listing {
  entries: unknown[];
}

function isLongListing(answer: unknown): answer is Listing {
  const entries = (answer as Partial<Listing> | null | undefined)?.entries;
  return Array.isArray(entries) && entries.length > PART;
}

async function* jsonParts({ entries, ...rest }: Listing): AsyncGenerator<string> {
  yield JSON.stringify({ ...rest, entries: [] }).slice(0, -']}'.length);
  let separator = '';
  for await (const part of inSlices(entries, PART)) {
    yield separator + JSON.stringify(part).slice(1, -1);
    separator = ',';
  }
  yield ']}';
}

/** A long line goes out in parts, so that other requests are answered in between. */
export async function sendJson(response: Response, answer: unknown): Promise<void> {
  if (!isLongListing(answer)) response.json(answer);
  else
    await sendStream(response.type('json'), Readable.from(jsonParts(answer), { highWaterMark: 4 }));
}
