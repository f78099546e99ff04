import { DAY_MS, SECOND_MS } from '@shiftmark/domain';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { useNow } from '../../../hooks/common/useNow.js';
import { AppText } from '../../common/AppText.jsx';

/** Counts the seconds since `startAt`. From one day on it shows hours and minutes. */
export function ElapsedTimer({ startAt }) {
  const { formatTimer, formatDuration } = useFormatters();
  const elapsedMs = useNow(SECOND_MS) - startAt;
  return (
    <AppText role="timer" variant="title" tabular>
      {elapsedMs < DAY_MS ? formatTimer(elapsedMs) : formatDuration(elapsedMs)}
    </AppText>
  );
}
