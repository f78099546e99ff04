import { MACHINE_STATUSES, splitIntoChunks } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MACHINE_STATUS_STYLES } from '../../../constants/machineStatuses.js';
import { useTheme, useThemedStyles } from '../../../hooks/common/useTheme.js';
import { AppIcon } from '../../common/AppIcon.jsx';
import { AppText } from '../../common/AppText.jsx';
import { TouchSurface } from '../../common/TouchSurface.jsx';

// The filters wrap in pairs, so long labels give two rows of two.
const STATUS_PAIRS = splitIntoChunks(MACHINE_STATUSES, 2);

function StatusFilterButton({ status, count, isSelected, onPress }) {
  const { t } = useTranslation('floor');
  const { tones } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { tone, icon } = MACHINE_STATUS_STYLES[status];
  const label = t(`live.statusCount.${status}`, { machineCount: count });
  const selectedStyle = { backgroundColor: tones[tone].tint, borderColor: tones[tone].text };

  return (
    <TouchSurface
      role="checkbox"
      aria-checked={isSelected}
      label={label}
      accessibilityHint={t('live.filterHint')}
      onPress={onPress}
      style={styles.filter}
    >
      <View style={[styles.chip, isSelected && selectedStyle]}>
        <AppIcon name={icon} color={tone} size={11} />
        <AppText
          variant="small"
          color={isSelected ? tone : 'textSecondary'}
          centered
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </TouchSurface>
  );
}

/** The share of machines in each status. Each count is also the filter for that status. */
export function StatusBreakdown({ counts, selectedStatus, onToggle, style }) {
  const { tones } = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={style}>
      <View aria-hidden style={styles.bar}>
        {MACHINE_STATUSES.filter((status) => counts[status] > 0).map((status) => (
          <View
            key={status}
            style={{
              flex: counts[status],
              backgroundColor: tones[MACHINE_STATUS_STYLES[status].tone].chart,
            }}
          />
        ))}
      </View>
      <View style={styles.filters}>
        {STATUS_PAIRS.map((statuses) => (
          <View key={statuses[0]} style={styles.filterPair}>
            {statuses.map((status) => (
              <StatusFilterButton
                key={status}
                status={status}
                count={counts[status]}
                isSelected={status === selectedStatus}
                onPress={() => onToggle(status)}
              />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ colors, radii, space }) => ({
  bar: { flexDirection: 'row', gap: 1, height: 8, overflow: 'hidden', borderRadius: radii.pill },
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs, paddingTop: space.xs },
  filterPair: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', columnGap: space.xs },
  filter: { flexGrow: 1, flexShrink: 1, paddingVertical: space.xs + 2 },
  label: { flexShrink: 1 },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    padding: space.xs,
    paddingVertical: space.xs + 2,
    borderColor: colors.hairline,
    borderRadius: radii.tile,
    borderWidth: 1,
  },
});
