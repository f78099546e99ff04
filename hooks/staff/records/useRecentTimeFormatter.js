import { toLocalDate } from '@shiftmark/domain';
import { useContext } from 'react';
import { TimezoneContext, useFormatters } from '../../common/useFormatters.js';
import { useServices } from '../../common/useServices.js';

/** Returns a formatter that gives a time of today as "10:21", and any other with its day. */
export function useRecentTimeFormatter() {
  const { clock } = useServices();
  const timezone = useContext(TimezoneContext);
  const { formatTime, formatDateTime } = useFormatters();
  return (timestamp) =>
    toLocalDate(timestamp, timezone) === toLocalDate(clock.now(), timezone)
      ? formatTime(timestamp)
      : formatDateTime(timestamp);
}
