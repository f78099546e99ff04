import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectOpenSession, selectUnexplainedDowntime } from '../../redux/kiosk/index.js';
import { useFormatters } from '../common/useFormatters.js';
import { useDowntimeSheet } from './useDowntimeSheet.js';
import { useKioskLock } from './useKioskLock.js';
import { useMachineState } from './useMachineState.js';
import { useKioskTexts } from './useKioskTexts.js';

/** Returns the props of a `WorkNotice` for an unexplained stop or a shift change, else null. */
export function useSessionNotice() {
  const { t } = useTranslation('kiosk');
  const { formatTime, formatDuration } = useFormatters();
  const { describeShift } = useKioskTexts();
  const { dismissedNoticeIds, dismissNotice } = useKioskLock();
  const { openSheet } = useDowntimeSheet();
  const { now, shift } = useMachineState();
  const session = useSelector(selectOpenSession);
  const stop = useSelector((state) => selectUnexplainedDowntime(state, now));

  if (stop && !dismissedNoticeIds.includes(stop.id)) {
    return {
      tone: 'down',
      icon: 'help-circle-outline',
      title: t('notices.unexplained.title', { time: formatTime(stop.start_at) }),
      message: t('notices.unexplained.message', {
        duration: formatDuration((stop.end_at ?? now) - stop.start_at),
      }),
      action: {
        label: t('notices.unexplained.action'),
        onPress: () => openSheet(stop.end_at === null ? null : stop),
      },
      onDismiss: () => dismissNotice(stop.id),
    };
  }

  if (!shift || !session || session.check_in_at >= shift.start_at) return null;
  const noticeId = `shift ${shift.start_at}`;
  if (dismissedNoticeIds.includes(noticeId)) return null;
  return {
    tone: 'brand',
    icon: 'time-outline',
    title: t('notices.shiftChange.title', {
      shift: describeShift(shift),
      time: formatTime(shift.start_at),
    }),
    message: t('notices.shiftChange.message'),
    action: { label: t('notices.acknowledge'), onPress: () => dismissNotice(noticeId) },
  };
}
