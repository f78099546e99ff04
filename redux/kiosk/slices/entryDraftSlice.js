import { createSlice } from '@reduxjs/toolkit';
import { itemsEnqueued } from './outboxSlice.js';

export const EMPTY_DRAFT_VALUES = {
  good: 0,
  rejected: 0,
  rework: 0,
  scrap: 0,
  reasonIds: { rejected: null, rework: null, scrap: null },
  remarks: '',
};

const INITIAL_STATE = { id: null, operatorId: null, values: EMPTY_DRAFT_VALUES };

const entryDraftSlice = createSlice({
  name: 'entryDraft',
  initialState: INITIAL_STATE,
  reducers: {
    draftReplaced: (state, { payload: draft }) => draft,
    clearEntryDraft: () => INITIAL_STATE,
  },
  extraReducers(builder) {
    builder.addCase(itemsEnqueued, (state, { payload: items }) =>
      items.some((item) => item.draft_id === state.id) ? INITIAL_STATE : state,
    );
  },
});

export const { draftReplaced, clearEntryDraft } = entryDraftSlice.actions;
export const entryDraftReducer = entryDraftSlice.reducer;
