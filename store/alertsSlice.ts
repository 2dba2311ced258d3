import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { StaffAlert } from '@turnlark/rules/types/line';
import { guestsErased } from './guestsErased';
import { kioskEntered, memberChanged } from './sessionSlice';

/** More than this behind the one on screen would be old news when their turn came. */
const MAX_WAITING = 2;

export interface AlertsState {
  /** The first is on screen. Never stored, since alerts name guests. */
  queue: StaffAlert[];
  /** The host is using the spot where alerts show. */
  isHeld: boolean;
}

const initialState: AlertsState = { queue: [], isHeld: false };

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    alertArrived: ({ queue }, { payload }: PayloadAction<StaffAlert>): void => {
      if (queue.push(payload) > MAX_WAITING + 1) queue.splice(1, 1);
    },
    alertSeen: ({ queue }): void => {
      queue.shift();
    },
    alertsHeld: (state, { payload }: PayloadAction<boolean>): void => {
      state.isHeld = payload;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(memberChanged, kioskEntered, guestsErased), (state) => {
      state.queue = [];
    });
  },
});

export const { alertArrived, alertSeen, alertsHeld } = alertsSlice.actions;
