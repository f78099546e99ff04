import { SECOND_MS } from '@shiftmark/domain';
import { useSelector } from 'react-redux';
import { selectKioskTime } from '../../redux/kiosk/index.js';
import { useNow } from '../common/useNow.js';

/** Returns the device time corrected by the server's offset, and renders each `intervalMs`. */
export function useKioskTime(intervalMs = 5 * SECOND_MS) {
  const deviceNow = useNow(intervalMs);
  return useSelector((state) => selectKioskTime(state, deviceNow));
}
