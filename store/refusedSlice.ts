import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import type { Problem } from '@turnlark/rules/refusal';
import { editsForgotten, type PendingEdit } from './editsSlice';

/** An edit that the server would not take, kept until the host has seen it. */
export interface RefusedEdit extends PendingEdit {
  problem: Problem;
}

export interface RefusedState {
  unseen: RefusedEdit[];
}

const initialState: RefusedState = { unseen: [] };

function dismiss(state: RefusedState, { payload }: PayloadAction<string[]>): void {
  state.unseen = current(state).unseen.filter(({ id }) => !payload.includes(id));
}

export const refusedSlice = createSlice({
  name: 'refused',
  initialState,
  reducers: {
    refusalKept: (state, { payload }: PayloadAction<RefusedEdit>): void => {
      state.unseen = [...current(state).unseen.filter(({ id }) => id !== payload.id), payload];
    },
    refusalsDismissed: dismiss,
  },
  extraReducers: (builder) => {
    builder.addCase(editsForgotten, dismiss);
  },
});

export const { refusalKept, refusalsDismissed } = refusedSlice.actions;
