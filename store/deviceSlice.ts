import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** What this device remembers between starts. */
export interface DeviceState {
  chosenLocationId: string | null;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
}

const initialState: DeviceState = { chosenLocationId: null, clockOffsetMs: 0 };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    locationChosen: (state, { payload }: PayloadAction<string>): void => {
      state.chosenLocationId = payload;
    },
    clockCorrected: (state, { payload }: PayloadAction<number>): void => {
      state.clockOffsetMs = payload;
    },
  },
});

export const { locationChosen, clockCorrected } = deviceSlice.actions;
