import { createSlice } from '@reduxjs/toolkit';
import { INITIAL_CLOCK } from '../../../services/kiosk/correctedClock.js';
import { getItemSequence } from '../../../services/outbox/outboxItems.js';
import { itemsEnqueued } from './outboxSlice.js';

/** What the kiosk remembers about itself across restarts. */
const kioskDeviceSlice = createSlice({
  name: 'kioskDevice',
  initialState: {
    clock: INITIAL_CLOCK,
    lastServerContactAt: null,
    lastSequence: 0,
    revokedKioskUid: null,
    partBaseline: null,
    downtimeDraft: null,
  },
  reducers: {
    clockAdvanced(state, { payload: clock }) {
      state.clock = clock;
    },
    clockCalibrated(state, { payload: clock }) {
      state.clock = clock;
      state.lastServerContactAt = clock.last_time;
    },
    kioskRevoked(state, { payload: kioskUid }) {
      state.revokedKioskUid = kioskUid;
    },
    partBaselineSet(state, { payload: partBaseline }) {
      state.partBaseline = partBaseline;
    },
    downtimeDraftSet(state, { payload: { downtimeId, remarks } }) {
      state.downtimeDraft = { downtimeId, remarks };
    },
  },
  extraReducers(builder) {
    builder.addCase(itemsEnqueued, (state, { payload: items }) => {
      state.lastSequence = getItemSequence(items.at(-1));
    });
  },
});

export const { clockAdvanced, clockCalibrated, downtimeDraftSet, kioskRevoked, partBaselineSet } =
  kioskDeviceSlice.actions;
export const kioskDeviceReducer = kioskDeviceSlice.reducer;
