import { SECOND_MS } from '@shiftmark/domain';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { useKioskTime } from '../../../hooks/kiosk/useKioskTime.js';
import { AppText } from '../../common/AppText.jsx';

/** Derived from the event's stored start, so it continues after Idle and after a restart. */
export function DowntimeTimer({ downtime, ...textProps }) {
  const { formatTimer } = useFormatters();
  const now = useKioskTime(SECOND_MS);
  return (
    <AppText role="timer" tabular numberOfLines={1} {...textProps}>
      {formatTimer((downtime.end_at ?? now) - downtime.start_at)}
    </AppText>
  );
}
