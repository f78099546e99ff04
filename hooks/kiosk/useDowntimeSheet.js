import { createContext, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  chooseDowntimeReason,
  endDowntime,
  explainDowntime,
  selectOpenDowntime,
} from '../../redux/kiosk/index.js';
import { useToast } from '../common/useToast.js';
import { useKioskAction } from './useKioskAction.js';

export const DowntimeSheetContext = createContext(null);

export function useDowntimeSheet() {
  return useContext(DowntimeSheetContext);
}

/**
 * Returns the value of `DowntimeSheetContext`. The sheet shows the open downtime, or the
 * `endedDowntime` passed to `openSheet` to be explained. It starts open when the machine is down.
 */
export function useDowntimeSheetState() {
  const { t } = useTranslation('kiosk');
  const runAction = useKioskAction();
  const { showSuccess } = useToast();
  const openDowntime = useSelector(selectOpenDowntime);
  const [isOpen, setIsOpen] = useState(openDowntime !== null);
  const [endedDowntime, setEndedDowntime] = useState(null);

  async function completeAction(action, toastTitle) {
    const { outcome } = await runAction(action);
    if (outcome !== 'saved') return;
    setIsOpen(false);
    showSuccess({ title: toastTitle });
  }

  function chooseReason(reasonId) {
    if (!endedDowntime) return runAction(chooseDowntimeReason(reasonId));
    const action = explainDowntime({ downtimeId: endedDowntime.id, reasonId });
    return completeAction(action, t('downtime.explained'));
  }

  return {
    isOpen,
    endedDowntime,
    openSheet(downtimeToExplain = null) {
      setEndedDowntime(downtimeToExplain);
      setIsOpen(true);
    },
    closeSheet: () => setIsOpen(false),
    chooseReason,
    endOpenDowntime: () => completeAction(endDowntime(), t('downtime.ended')),
  };
}
