import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import type { CommandOf } from '@turnlark/rules/line/commands';
import type { Entry, Instant } from '@turnlark/rules/types/entry';
import { memberChanged } from './sessionSlice';

export type EditCommand =
  | CommandOf<'add' | 'edit' | 'act' | 'move' | 'retryText'>
  | { type: 'retryLastText'; entryId: string };

/** Something done on this device that the server has not answered yet. */
export interface PendingEdit {
  /** Also its idempotency key. */
  id: string;
  memberId: string;
  madeAt: Instant;
  madeOffline: boolean;
  command: EditCommand;
  /** The guest as shown when the edit was made; for an add, as they will first be shown. */
  entry: Entry;
  /** A text goes now or not at all, so it is neither stored nor kept for later. */
  sendsText: boolean;
}

export interface EditsState {
  pending: PendingEdit[];
}

export function inOrderMade(a: PendingEdit, b: PendingEdit): number {
  return a.madeAt + a.id < b.madeAt + b.id ? -1 : 1;
}

const initialState: EditsState = { pending: [] };

export const editsSlice = createSlice({
  name: 'edits',
  initialState,
  reducers: {
    // These read the plain list: a draft would wrap each of what may be thousands of edits.
    editsMade: (state, { payload }: PayloadAction<PendingEdit[]>): void => {
      const byId = new Map([...current(state).pending, ...payload].map((edit) => [edit.id, edit]));
      state.pending = [...byId.values()].sort(inOrderMade);
    },
    editSettled: (state, { payload }: PayloadAction<string>): void => {
      state.pending = current(state).pending.filter(({ id }) => id !== payload);
    },
    /** Drops these edits, whether pending or refused. */
    editsForgotten: (state, { payload }: PayloadAction<string[]>): void => {
      state.pending = current(state).pending.filter(({ id }) => !payload.includes(id));
    },
  },
  extraReducers: (builder) => {
    builder.addCase(memberChanged, (state) => {
      state.pending = state.pending.filter((edit) => !edit.sendsText);
    });
  },
});

export const { editsMade, editSettled, editsForgotten } = editsSlice.actions;
