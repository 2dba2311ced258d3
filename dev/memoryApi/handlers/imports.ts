import { liveFields } from '@turnlark/rules/fields';
import { guestsToAdd, importResult, planFrom, type ImportPlan } from '@turnlark/rules/imports/plan';
import { isLive } from '@turnlark/rules/line/order';
import { endedBy, retentionCutoff } from '@turnlark/rules/line/retention';
import type { importsRoutes } from '@turnlark/rules/routes/imports';
import { v5 } from 'uuid';
import { readFile } from '../../../server/src/imports/readFile';
import type { Store } from '../Store';
import type { HandlerRequest, Handlers } from './types';

async function planImport(
  store: Store,
  { id, place, file, input: options }: HandlerRequest<'previewImport'>,
): Promise<ImportPlan> {
  const now = store.now();
  const setting = { ...place.location, fields: liveFields(place.location), now };
  const reading = await readFile(
    { file: file.bytes, contentType: file.contentType, options, setting },
    (identity) => v5(`${id} ${identity}`, v5.URL),
    store.wordProblem,
  );
  const dayAgo = retentionCutoff(1, now);
  const known = {
    live: place.where(isLive),
    justEnded: place.where(
      (entry) => entry.source === 'import' && !isLive(entry) && !endedBy(entry, dayAgo),
    ),
    takenIds: new Set(place.entries.keys()),
  };
  return planFrom(reading, known, options, now);
}

export const importHandlers: Handlers<typeof importsRoutes> = {
  previewImport: async (store, request) => (await planImport(store, request)).preview,
  importGuests: async (store, request) => {
    const { dateOrder, sendTexts = false } = request.input;
    const plan = await planImport(store, request);
    const guests = guestsToAdd(plan, dateOrder);
    const command = { type: 'import', guests, readAt: plan.readAt, sendTexts } as const;
    const { done = 0 } = store.write(request.place, command, request.member.email);
    return importResult(plan.preview, done);
  },
};
