import { createSelector, lruMemoize } from '@reduxjs/toolkit';

/**
 * `createSelector` for a selector that takes the time. The default cache keeps a result for every
 * distinct argument, which grows without bound on a kiosk that ticks for weeks.
 */
export function createLatestSelector(inputSelectors, combine) {
  return createSelector(inputSelectors, combine, { memoize: lruMemoize, argsMemoize: lruMemoize });
}

export const selectNow = (state, now) => now;
