import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SessionStatus = 'loading' | 'signedOut' | 'signedIn';

export interface SessionState {
  status: SessionStatus;
  memberId: string | null;
  isOnline: boolean;
}

const initialState: SessionState = { status: 'loading', memberId: null, isOnline: true };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    memberChanged: (state, { payload }: PayloadAction<string | null>): void => {
      state.status = payload ? 'signedIn' : 'signedOut';
      state.memberId = payload;
    },
    connectionChanged: (state, { payload }: PayloadAction<boolean>): void => {
      state.isOnline = payload;
    },
  },
});

export const { memberChanged, connectionChanged } = sessionSlice.actions;
