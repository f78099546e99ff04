import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectMachinesById, selectOperatorsById } from '../../../redux/kiosk/index.js';
import { ConfirmDialog } from '../../common/ConfirmDialog.jsx';
import { NoticeBanner } from '../../common/NoticeBanner.jsx';

/** Asks before a check-in closes another session. `sessionStart` is from `useSessionStart`. */
export function SessionConflictDialog({ sessionStart }) {
  const { t } = useTranslation('kiosk');
  const operatorsById = useSelector(selectOperatorsById);
  const machinesById = useSelector(selectMachinesById);
  const { conflict, confirmConflict, cancelConflict } = sessionStart;
  if (!conflict) return null;

  const { previousOperatorId, otherMachineId, verification } = conflict;
  const names = {
    name: operatorsById[verification.operatorId].full_name,
    previousName: operatorsById[previousOperatorId]?.full_name ?? t('checkIn.anotherOperator'),
    machine: machinesById[otherMachineId]?.code ?? t('checkIn.anotherMachine'),
  };
  const kind = previousOperatorId ? 'handover' : 'transfer';

  return (
    <ConfirmDialog
      icon="swap-horizontal-outline"
      title={t(`checkIn.${kind}.title`, names)}
      message={t(`checkIn.${kind}.message`, names)}
      confirmLabel={t(`checkIn.${kind}.confirm`)}
      onConfirm={confirmConflict}
      onCancel={cancelConflict}
    >
      {previousOperatorId && otherMachineId && (
        <NoticeBanner message={t('checkIn.alsoTransfer', names)} />
      )}
    </ConfirmDialog>
  );
}
