import type { shiftRoutes } from '@turnlark/rules/routes/shift';
import type { Handlers } from '../http/handlers';
import { presentBulk } from '../line/present';
import { readAppointments } from '../line/queries';
import { writeAsStaff, writeEntry } from '../line/staffWrites';
import { changeLocation } from '../locations/writeLocation';
import { readDraws, readPrefill } from './queries';

export const shiftHandlers: Handlers<typeof shiftRoutes> = {
  moveEntry: (context, request) =>
    writeEntry(context, request, { type: 'move', entryId: request.id, input: request.input }),
  actInBulk: (context, request) =>
    writeAsStaff(context, request, { type: 'bulk', input: request.input }).then(presentBulk),
  endDay: (context, request) =>
    writeAsStaff(context, request, { type: 'endDay' }).then(presentBulk),
  draw: async (context, request) => {
    const { entries, poolSize = 0 } = await writeAsStaff(context, request, {
      type: 'draw',
      input: request.input,
    });
    return { entries, poolSize };
  },
  listDraws: async (context, { id }) => ({ draws: await readDraws(context, id) }),
  getPrefill: (context, { member, id, input }) =>
    readPrefill(context, member, id, input.phone ?? ''),
  listAppointments: (context, { location, input }) =>
    readAppointments(context, location, input.day),
  setCheckInState: changeLocation,
};
