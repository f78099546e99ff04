import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  selectClockStatus,
  selectIsCacheReady,
  selectSyncStatus,
} from '../../redux/kiosk/index.js';

function selectBlockingCondition(state) {
  const { access, storage, connection } = selectSyncStatus(state);
  if (access !== 'active') return 'revoked';
  if (storage === 'unreadable') return 'storageUnreadable';
  if (storage === 'full') return 'storageFull';
  if (!selectIsCacheReady(state)) return connection === 'offline' ? 'neverSynced' : 'downloading';
  return selectClockStatus(state) === 'estimated' ? 'wrongClock' : null;
}

/**
 * Returns the `condition` that replaces the kiosk's screens, or null. A dismissed condition stays
 * hidden until it clears. A wrong clock does not stop work, so it never interrupts an operator.
 */
export function useBlockingCondition({ isUnlocked }) {
  const condition = useSelector(selectBlockingCondition);
  const [dismissedCondition, setDismissedCondition] = useState(null);
  if (dismissedCondition !== null && dismissedCondition !== condition) setDismissedCondition(null);
  const isHidden = condition === dismissedCondition || (condition === 'wrongClock' && isUnlocked);

  return {
    condition: isHidden ? null : condition,
    dismissCondition: () => setDismissedCondition(condition),
  };
}
