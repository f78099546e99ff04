import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useIsPortrait } from '../../../hooks/kiosk/useIsPortrait.js';
import { useMachineState } from '../../../hooks/kiosk/useMachineState.js';
import { useKioskTexts } from '../../../hooks/kiosk/useKioskTexts.js';
import { selectSessionOperator } from '../../../redux/kiosk/index.js';
import { AppText } from '../../common/AppText.jsx';
import { InitialsAvatar } from '../../common/InitialsAvatar.jsx';
import { MachineStatusPill } from '../../common/MachineStatusPill.jsx';
import { KioskFrame } from './KioskFrame.jsx';

function MachineHeading() {
  const isPortrait = useIsPortrait();
  const { machine, status, shift } = useMachineState();
  const { describeMachine, describeShift } = useKioskTexts();
  return (
    <>
      <AppText variant="heading" weight="bold" numberOfLines={1} style={styles.machineName}>
        {isPortrait ? machine.code : describeMachine(machine)}
      </AppText>
      <MachineStatusPill status={status} />
      {!isPortrait && (
        <AppText color="textSecondary" numberOfLines={1} style={styles.shiftName}>
          {describeShift(shift)}
        </AppText>
      )}
    </>
  );
}

function OperatorHeading() {
  const isPortrait = useIsPortrait();
  const { full_name: fullName } = useSelector(selectSessionOperator);
  return (
    <>
      <InitialsAvatar name={fullName} size={48} />
      {!isPortrait && (
        <AppText variant="label" numberOfLines={1} style={styles.operatorName}>
          {fullName}
        </AppText>
      )}
    </>
  );
}

/** The page of a checked-in operator's screen. */
export function WorkFrame({ children }) {
  return (
    <KioskFrame headerStart={<MachineHeading />} headerEnd={<OperatorHeading />}>
      {children}
    </KioskFrame>
  );
}

const styles = StyleSheet.create({
  machineName: { flexShrink: 1, maxWidth: '60%' },
  shiftName: { flex: 1 },
  operatorName: { maxWidth: '17%' },
});
