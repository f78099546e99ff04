import { createSlice } from '@reduxjs/toolkit';

export const getCacheScope = (pairing) => `${pairing.plant_id}/${pairing.machine_id}`;

/** The last server data: the records of each source, for the plant and machine in `scope`. */
const kioskCacheSlice = createSlice({
  name: 'kioskCache',
  initialState: { scope: null, sources: {} },
  reducers: {
    sourcesReceived(state, { payload: { scope, sources } }) {
      if (scope !== state.scope) return { scope, sources };
      Object.assign(state.sources, sources);
    },
  },
});

export const { sourcesReceived } = kioskCacheSlice.actions;
export const kioskCacheReducer = kioskCacheSlice.reducer;
