import { ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../components/common/Card.jsx';
import { BrandFrame } from '../../components/kiosk/frame/BrandFrame.jsx';
import { CheckInButton } from '../../components/kiosk/idle/CheckInButton.jsx';
import { IdleNotices } from '../../components/kiosk/idle/IdleNotices.jsx';
import { MachineOverview } from '../../components/kiosk/idle/MachineOverview.jsx';
import { OpenSessionRow } from '../../components/kiosk/idle/OpenSessionRow.jsx';
import { ShiftSummary } from '../../components/kiosk/idle/ShiftSummary.jsx';
import { useThemedStyles } from '../../hooks/common/useTheme.js';
import { useIsPortrait } from '../../hooks/kiosk/useIsPortrait.js';
import { KIOSK_ROUTES } from '../../navigation/routes/kioskRoutes.js';
import { selectOpenSession } from '../../redux/kiosk/index.js';

export function IdleScreen({ navigation }) {
  const isPortrait = useIsPortrait();
  const styles = useThemedStyles(createStyles);
  const hasOpenSession = useSelector(selectOpenSession) !== null;

  return (
    <BrandFrame>
      <View style={[styles.body, !isPortrait && styles.landscapeBody]}>
        <View style={styles.machineColumn}>
          <Card style={styles.machineCard}>
            <ScrollView contentContainerStyle={styles.machineContent}>
              <MachineOverview />
              <OpenSessionRow />
              <ShiftSummary />
            </ScrollView>
          </Card>
        </View>
        <View style={styles.checkInColumn}>
          <IdleNotices />
          <CheckInButton
            hasOpenSession={hasOpenSession}
            onPress={() => navigation.navigate(KIOSK_ROUTES.faceCheckIn)}
          />
        </View>
      </View>
    </BrandFrame>
  );
}

const createStyles = ({ sizes, space, isCompact }) => ({
  body: { flex: 1, gap: sizes.gap + space.xs },
  landscapeBody: { flexDirection: 'row' },
  machineColumn: { flex: 5 },
  machineCard: { flex: 1, padding: 0 },
  machineContent: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: sizes.gap,
    padding: isCompact ? space.xl : space.xxxl,
  },
  checkInColumn: { flex: 4, gap: sizes.gap },
});
