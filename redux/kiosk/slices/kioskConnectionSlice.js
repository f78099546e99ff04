import { createSlice } from '@reduxjs/toolkit';

const kioskConnectionSlice = createSlice({
  name: 'kioskConnection',
  initialState: { connection: 'connecting', isSignedOut: false, syncRequestCount: 0 },
  reducers: {
    connectionChanged(state, { payload: connection }) {
      state.connection = connection;
      if (connection !== 'offline') state.isSignedOut = false;
    },
    kioskSignedOut(state) {
      state.connection = 'offline';
      state.isSignedOut = true;
    },
    requestSync(state) {
      state.syncRequestCount += 1;
    },
  },
});

export const { connectionChanged, kioskSignedOut, requestSync } = kioskConnectionSlice.actions;
export const kioskConnectionReducer = kioskConnectionSlice.reducer;
