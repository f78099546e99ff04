import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/common/AppText.jsx';
import { FaceViewfinder } from '../../components/face/FaceViewfinder.jsx';
import { FaceCheckInStep } from '../../components/kiosk/checkIn/FaceCheckInStep.jsx';
import { SessionConflictDialog } from '../../components/kiosk/checkIn/SessionConflictDialog.jsx';
import { useThemedStyles } from '../../hooks/common/useTheme.js';
import { useFaceCheckIn } from '../../hooks/kiosk/useFaceCheckIn.js';
import { useIsPortrait } from '../../hooks/kiosk/useIsPortrait.js';
import { useKioskTexts } from '../../hooks/kiosk/useKioskTexts.js';
import { KIOSK_ROUTES } from '../../navigation/routes/kioskRoutes.js';
import { selectMachine } from '../../redux/kiosk/index.js';

const VIEWFINDER_TONES = { matched: 'running', notRecognised: 'idle', attemptsExhausted: 'down' };

export function FaceCheckInScreen({ navigation }) {
  const isPortrait = useIsPortrait();
  const styles = useThemedStyles(createStyles);
  const { describeMachine } = useKioskTexts();
  const machine = useSelector(selectMachine);
  const returnToIdle = () => navigation.popTo(KIOSK_ROUTES.idle);
  const checkIn = useFaceCheckIn({ onAbort: returnToIdle });

  return (
    <SafeAreaView style={[styles.page, !isPortrait && styles.landscapePage]}>
      <FaceViewfinder
        capture={checkIn.capture}
        tone={VIEWFINDER_TONES[checkIn.step]}
        style={styles.viewfinder}
      />
      <View style={[styles.panel, isPortrait ? styles.lowerPanel : styles.sidePanel]}>
        <AppText color="textSecondary" numberOfLines={1}>
          {describeMachine(machine)}
        </AppText>
        <FaceCheckInStep
          checkIn={checkIn}
          // Replacing this screen releases the camera.
          onSupervisorCheckIn={() => navigation.replace(KIOSK_ROUTES.supervisorCheckIn)}
          onCancel={returnToIdle}
        />
      </View>
      <SessionConflictDialog sessionStart={checkIn.sessionStart} />
    </SafeAreaView>
  );
}

const createStyles = ({ colors, sizes, isCompact }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  landscapePage: { flexDirection: 'row' },
  viewfinder: { flex: 1 },
  panel: { gap: sizes.gap, padding: isCompact ? 20 : 40 },
  sidePanel: { width: '42%' },
  lowerPanel: { minHeight: '40%', maxHeight: '65%' },
});
