import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getWorkRoute } from '../../navigation/routes/kioskRoutes.js';
import {
  checkOutOperator,
  selectActiveJobCard,
  selectOpenSession,
  selectSessionOperator,
  selectSessionSummary,
} from '../../redux/kiosk/index.js';
import { getFirstName } from '../../utils/personNames.js';
import { useToast } from '../common/useToast.js';
import { useKioskAction } from './useKioskAction.js';
import { useMachineState } from './useMachineState.js';
import { useOpenDowntime } from './useOpenDowntime.js';

/** The session's summary. With an open downtime, `confirmCheckOut` first asks whether it continues. */
export function useCheckOut() {
  const { t } = useTranslation('kiosk');
  const navigation = useNavigation();
  const runAction = useKioskAction();
  const { showSuccess } = useToast();
  const { now, machine } = useMachineState();
  const { downtime, reasonLabel } = useOpenDowntime();
  const firstName = getFirstName(useSelector(selectSessionOperator));
  const jobCard = useSelector(selectActiveJobCard);
  const [isAskingAboutDowntime, setIsAskingAboutDowntime] = useState(false);

  async function checkOut({ isMachineStillDown }) {
    setIsAskingAboutDowntime(false);
    const { outcome } = await runAction(checkOutOperator({ isMachineStillDown }));
    if (outcome === 'saved') showSuccess({ title: t('checkOut.done', { name: firstName }) });
  }

  function keepWorking() {
    const { name, params } = getWorkRoute(jobCard);
    navigation.popTo(name, params);
  }

  return {
    now,
    machine,
    firstName,
    jobCard,
    session: useSelector(selectOpenSession),
    summary: useSelector((state) => selectSessionSummary(state, now)),
    reasonLabel,
    isAskingAboutDowntime,
    cancelQuestion: () => setIsAskingAboutDowntime(false),
    confirmCheckOut: () =>
      downtime ? setIsAskingAboutDowntime(true) : checkOut({ isMachineStillDown: false }),
    answerDowntimeQuestion: checkOut,
    keepWorking,
  };
}
