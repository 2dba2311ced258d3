import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CommandOf } from '@turnlark/rules/line/commands';
import type { Entry, Instant } from '@turnlark/rules/types/entry';
import { memberChanged } from './sessionSlice';

export type EditCommand =
  CommandOf<'add' | 'edit' | 'act' | 'retryText'> | { type: 'retryLastText'; entryId: string };

/** Something done on this device that the server has not answered yet. */
export interface PendingEdit {
  /** Also its idempotency key. */
  id: string;
  memberId: string;
  madeAt: Instant;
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
    editMade: ({ pending }, { payload }: PayloadAction<PendingEdit>): void => {
      if (pending.some(({ id }) => id === payload.id)) return;
      pending.push(payload);
      pending.sort(inOrderMade);
    },
    editSettled: (state, { payload }: PayloadAction<string>): void => {
      state.pending = state.pending.filter(({ id }) => id !== payload);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(memberChanged, (state) => {
      state.pending = state.pending.filter((edit) => !edit.sendsText);
    });
  },
});

export const { editMade, editSettled } = editsSlice.actions;
