import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SessionStatus = 'loading' | 'signedOut' | 'signedIn' | 'kiosk';

export interface SessionState {
  status: SessionStatus;
  /** Null in a kiosk too, so that nothing of the member's is shown, fetched or sent. */
  memberId: string | null;
  kioskLocationId: string | null;
  isOnline: boolean;
  /** Raised to have the edit queue tried at once, as any change to the session does. */
  sendRequests: number;
}

const initialState: SessionState = {
  status: 'loading',
  memberId: null,
  kioskLocationId: null,
  isOnline: true,
  sendRequests: 0,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    memberChanged: (state, { payload }: PayloadAction<string | null>): void => {
      state.status = payload ? 'signedIn' : 'signedOut';
      state.memberId = payload;
      state.kioskLocationId = null;
    },
    kioskEntered: (state, { payload }: PayloadAction<string>): void => {
      state.status = 'kiosk';
      state.memberId = null;
      state.kioskLocationId = payload;
    },
    sendingRequested: (state): void => {
      state.sendRequests += 1;
    },
    connectionChanged: (state, { payload }: PayloadAction<boolean>): void => {
      state.isOnline = payload;
    },
  },
});

export const { memberChanged, kioskEntered, sendingRequested, connectionChanged } =
  sessionSlice.actions;
