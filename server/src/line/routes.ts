import type { lineRoutes } from '@turnlark/rules/routes/line';
import type { Handlers } from '../http/handlers';
import { readEntryDetail, readHistory, readLine } from './queries';
import { writeEntry } from './staffWrites';

export const lineHandlers: Handlers<typeof lineRoutes> = {
  listEntries: (context, { id, input }) =>
    input.view === 'done' ? readHistory(context, id, input) : readLine(context, id),
  getEntry: (context, { id }) => readEntryDetail(context, id),
  addEntry: (context, request) =>
    writeEntry(context, request, {
      type: 'add',
      input: request.input,
      source: 'apiKey' in request ? 'api' : 'staff',
    }),
  editEntry: (context, request) =>
    writeEntry(context, request, { type: 'edit', entryId: request.id, input: request.input }),
  actOnEntry: (context, request) =>
    writeEntry(context, request, { type: 'act', entryId: request.id, input: request.input }),
};
