import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { useThemedStyles } from '../../../hooks/common/useTheme.js';
import { useKioskTime } from '../../../hooks/kiosk/useKioskTime.js';
import { selectPlant } from '../../../redux/kiosk/index.js';
import { AppText } from '../../common/AppText.jsx';
import { SyncBanner } from '../sync/SyncBanner.jsx';

function PlantClock() {
  const { formatTime } = useFormatters();
  const now = useKioskTime();
  // The time zone is unknown until the plant is cached.
  if (useSelector(selectPlant) === null) return null;
  return (
    <AppText variant="heading" weight="bold" tabular>
      {formatTime(now)}
    </AppText>
  );
}

/** The page of a kiosk screen. Its header has the sync banner and the clock between two slots. */
export function KioskFrame({ headerStart, headerEnd, children }) {
  const styles = useThemedStyles(createStyles);
  return (
    <SafeAreaView style={styles.page}>
      <View style={styles.content}>
        <View style={styles.header}>
          <View style={styles.headerStart}>{headerStart}</View>
          <SyncBanner />
          <PlantClock />
          {headerEnd}
        </View>
        {children}
      </View>
    </SafeAreaView>
  );
}

const createStyles = ({ colors, sizes, space, isCompact }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    flex: 1,
    gap: isCompact ? space.sm : space.md,
    paddingHorizontal: sizes.gutter,
    paddingTop: isCompact ? space.xs : space.lg,
    paddingBottom: isCompact ? space.md : space.xl,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  headerStart: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
