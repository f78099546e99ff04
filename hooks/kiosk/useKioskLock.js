import { createContext, useCallback, useContext, useMemo, useRef, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { getWorkRoute } from '../../navigation/routes/kioskRoutes.js';
import { selectActiveJobCard, selectOpenSession } from '../../redux/kiosk/index.js';
import { useInactivityTimer } from './useInactivityTimer.js';
import { useRemoteCheckOutToast } from './useRemoteCheckOutToast.js';

export const KioskLockContext = createContext(null);

export function useKioskLock() {
  return useContext(KioskLockContext);
}

/**
 * Returns the value of `KioskLockContext`. The kiosk is unlocked from an operator's verification
 * until their session closes or the inactivity timeout passes. The state is not persisted, so a
 * restart locks the kiosk.
 */
export function useKioskLockState() {
  const store = useStore();
  const openSessionId = useSelector((state) => selectOpenSession(state)?.id ?? null);
  const [verifiedSessionId, setVerifiedSessionId] = useState(null);
  const [timeoutCount, setTimeoutCount] = useState(0);
  const [dismissedNoticeIds, setDismissedNoticeIds] = useState([]);
  const lastRouteRef = useRef(null);

  const recordActivity = useInactivityTimer(() => {
    setVerifiedSessionId(null);
    setTimeoutCount((count) => count + 1);
  });
  useRemoteCheckOutToast(verifiedSessionId);
  const getResumeRoute = useCallback(
    () => lastRouteRef.current ?? getWorkRoute(selectActiveJobCard(store.getState())),
    [store],
  );

  return useMemo(
    () => ({
      isUnlocked: openSessionId !== null && openSessionId === verifiedSessionId,
      timeoutCount,
      recordActivity,
      dismissedNoticeIds,
      dismissNotice: (noticeId) => setDismissedNoticeIds((noticeIds) => [...noticeIds, noticeId]),
      unlock({ isResume }) {
        if (!isResume) {
          lastRouteRef.current = null;
          setDismissedNoticeIds([]);
        }
        recordActivity();
        setVerifiedSessionId(selectOpenSession(store.getState())?.id ?? null);
      },
      rememberRoute({ name, params }) {
        lastRouteRef.current = { name, params };
      },
      getResumeRoute,
    }),
    [
      store,
      openSessionId,
      verifiedSessionId,
      timeoutCount,
      dismissedNoticeIds,
      recordActivity,
      getResumeRoute,
    ],
  );
}
