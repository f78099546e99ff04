import { createAction } from '@reduxjs/toolkit';

/** Payload: what `readOutbox` returns. */
export const outboxLoaded = createAction('outbox/loaded');
/** Payload: items that are already on disk. */
export const itemsEnqueued = createAction('outbox/itemsEnqueued');
/** Payload: the changed fields for each item id. */
export const itemsChanged = createAction('outbox/itemsChanged');
/** Payload: item ids. */
export const itemsRetired = createAction('outbox/itemsRetired');

const INITIAL_STATE = { items: [], unreadableIds: [], isLoaded: false };

// Not a createSlice reducer, since Immer would visit each of thousands of items on every Submit.
export function outboxReducer(state = INITIAL_STATE, { type, payload }) {
  switch (type) {
    case outboxLoaded.type:
      return payload;
    case itemsEnqueued.type:
      return { ...state, items: state.items.concat(payload) };
    case itemsChanged.type: {
      const applyChanges = (item) => (payload[item.id] ? { ...item, ...payload[item.id] } : item);
      return { ...state, items: state.items.map(applyChanges) };
    }
    case itemsRetired.type: {
      const retiredIds = new Set(payload);
      return { ...state, items: state.items.filter((item) => !retiredIds.has(item.id)) };
    }
    default:
      return state;
  }
}
