import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectSessions } from '../../redux/kiosk/index.js';
import { useToast } from '../common/useToast.js';

const REMOTE_CLOSE_REASONS = ['supervisor', 'machine_transfer'];
const TOAST_DURATION_MS = 10_000;

/** Says why the kiosk returned to Idle when the server closes the session `sessionId`. */
export function useRemoteCheckOutToast(sessionId) {
  const { t } = useTranslation('kiosk');
  const { showError } = useToast();
  const closeReason = useSelector(
    (state) => selectSessions(state).find((session) => session.id === sessionId)?.close_reason,
  );

  const showToast = useEffectEvent(() =>
    showError({
      title: t('checkOut.remote.title'),
      message: t(`checkOut.remote.${closeReason}`),
      durationMs: TOAST_DURATION_MS,
    }),
  );
  useEffect(() => {
    if (REMOTE_CLOSE_REASONS.includes(closeReason)) showToast();
  }, [closeReason]);
}
