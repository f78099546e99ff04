import { useSelector } from 'react-redux';
import { selectCurrentShift, selectMachine, selectMachineStatus } from '../../redux/kiosk/index.js';
import { useKioskTime } from './useKioskTime.js';

/** Returns the kiosk's machine with its `status` and current `shift` (or null) at `now`. */
export function useMachineState() {
  const now = useKioskTime();
  return {
    now,
    machine: useSelector(selectMachine),
    status: useSelector((state) => selectMachineStatus(state, now)),
    shift: useSelector((state) => selectCurrentShift(state, now)),
  };
}
