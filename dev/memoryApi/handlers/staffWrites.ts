import { actorOf, requireMayCommand } from '@turnlark/rules/access';
import type { Command, Outcome } from '@turnlark/rules/line/commands';
import type { EntryAnswer } from '@turnlark/rules/types/entry';
import type { BulkAnswer } from '@turnlark/rules/types/shift';
import { presentBulk } from '../../../server/src/line/present';
import type { Caller } from '../admit';
import type { Place, Store } from '../Store';
import type { Once } from './types';

type StaffRequest = Caller & { place: Place; once: Once };

export function writeAsStaff(store: Store, request: StaffRequest, command: Command): Outcome {
  requireMayCommand(request, command);
  return request.once(() => store.write(request.place, command, actorOf(request)));
}

export function writeEntry(store: Store, request: StaffRequest, command: Command): EntryAnswer {
  const [id = ''] = writeAsStaff(store, request, command).entryIds;
  return request.place.answer(id);
}

export function writeMany(store: Store, request: StaffRequest, command: Command): BulkAnswer {
  const outcome = writeAsStaff(store, request, command);
  return presentBulk({ ...outcome, revision: request.place.revision });
}
