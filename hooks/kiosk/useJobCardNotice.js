import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  selectMachine,
  selectMachinesById,
  selectOperatorsById,
  selectSessionOperator,
} from '../../redux/kiosk/index.js';
import { useKioskLock } from './useKioskLock.js';
import { useKioskTexts } from './useKioskTexts.js';

const CLOSED_STATUSES = ['completed', 'cancelled'];

/** Returns the operator's name or the machine's code that the card moved to since `params`. */
function selectNewAssignee(state, { jobCard, params }) {
  const { assigned_operator_id: operatorId, machine_id: machineId } = jobCard;
  const ownOperatorIds = [null, params.assignedOperatorId, selectSessionOperator(state)?.id];
  const ownMachineIds = [null, params.assignedMachineId, selectMachine(state).id];
  if (!ownOperatorIds.includes(operatorId))
    return selectOperatorsById(state)[operatorId]?.full_name;
  if (!ownMachineIds.includes(machineId)) return selectMachinesById(state)[machineId]?.code;
  return null;
}

/** Returns the props of a `WorkNotice` when the card on screen was closed or reassigned, else null. */
export function useJobCardNotice({ jobCard, isActive, params, leaveJobCard }) {
  const { t } = useTranslation('kiosk');
  const { describeJobCard } = useKioskTexts();
  const { dismissedNoticeIds, dismissNotice } = useKioskLock();
  const assignee = useSelector((state) => jobCard && selectNewAssignee(state, { jobCard, params }));
  const name = jobCard ? describeJobCard(jobCard) : t('notices.thisCard');

  if (!isActive) {
    const status = CLOSED_STATUSES.includes(jobCard?.status) ? jobCard.status : 'unavailable';
    return {
      tone: 'down',
      title: t(`notices.cardClosed.${status}`, { jobCard: name }),
      message: t('notices.cardClosed.message'),
      action: { label: t('notices.pickCard'), onPress: leaveJobCard },
    };
  }

  const noticeId = `reassigned ${jobCard.id} ${assignee}`;
  if (!assignee || dismissedNoticeIds.includes(noticeId)) return null;
  return {
    tone: 'idle',
    icon: 'swap-horizontal-outline',
    title: t('notices.reassigned.title', { jobCard: name, assignee }),
    message: t('notices.reassigned.message'),
    action: { label: t('notices.acknowledge'), onPress: () => dismissNotice(noticeId) },
  };
}
