import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  callSupervisor,
  selectIsSupervisorCalled,
  selectSyncStatus,
} from '../../redux/kiosk/index.js';
import { useToast } from '../common/useToast.js';
import { useKioskAction } from './useKioskAction.js';
import { useKioskTime } from './useKioskTime.js';

/** Raises an alert on Live. Offline the call stays in the outbox, and the texts say so. */
export function useSupervisorCall(cause = 'assistance') {
  const { t } = useTranslation('kiosk');
  const runAction = useKioskAction();
  const { showSuccess, showError } = useToast();
  const now = useKioskTime();
  const isCalled = useSelector((state) => selectIsSupervisorCalled(state, now));
  const isOffline = useSelector((state) => selectSyncStatus(state).connection === 'offline');

  const confirmation = isOffline
    ? { title: t('supervisorCall.queued.title'), message: t('supervisorCall.queued.message') }
    : { title: t('supervisorCall.sent.title'), message: t('supervisorCall.sent.message') };

  async function requestSupervisor() {
    const { outcome } = await runAction(callSupervisor({ cause }));
    if (outcome === 'refused') return;
    if (isOffline) showError(confirmation);
    else showSuccess(confirmation);
  }

  return { isCalled, confirmation, requestSupervisor };
}
