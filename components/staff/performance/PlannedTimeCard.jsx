import { splitPlannedTime } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { useTheme, useThemedStyles } from '../../../hooks/common/useTheme.js';
import { joinTextParts } from '../../../utils/textParts.js';
import { AppText } from '../../common/AppText.jsx';
import { ChartCard } from './ChartCard.jsx';

const PART_TONES = { productive: 'running', downtime: 'down', speed: 'idle', quality: 'neutral' };

/** Planned time, split into what made good parts and the three losses. */
export function PlannedTimeCard({ figures }) {
  const { t } = useTranslation('performance');
  const { formatMinutes, formatPercent } = useFormatters();
  const { tones } = useTheme();
  const styles = useThemedStyles(createStyles);
  if (figures.planned_min === 0) return null;

  const minutesByPart = splitPlannedTime(figures);
  const parts = Object.entries(PART_TONES).map(([name, tone]) => ({
    name,
    minutes: minutesByPart[name],
    share: minutesByPart[name] / figures.planned_min,
    backgroundColor: tones[tone].chart,
  }));
  const caption = joinTextParts([
    formatMinutes(figures.planned_min),
    t('formula.counted', { count: figures.occurrence_count }),
  ]);

  return (
    <ChartCard title={t('figures.planned_min')} caption={caption}>
      <View aria-hidden style={styles.bar}>
        {parts
          .filter(({ share }) => share > 0)
          .map(({ name, share, backgroundColor }) => (
            <View key={name} style={{ flexGrow: share * 100, backgroundColor }} />
          ))}
      </View>
      {parts.map(({ name, minutes, share, backgroundColor }) => (
        <View key={name} accessible style={styles.legendLine}>
          <View style={[styles.swatch, { backgroundColor }]} />
          <AppText variant="caption" weight="medium" style={styles.name}>
            {t(`losses.${name}`)}
          </AppText>
          <AppText variant="caption" weight="semibold" tabular>
            {formatMinutes(minutes)}
          </AppText>
          <View style={styles.share}>
            <AppText variant="small" color="textMuted" tabular>
              {formatPercent(share)}
            </AppText>
          </View>
        </View>
      ))}
    </ChartCard>
  );
}

const createStyles = ({ radii, space }) => ({
  bar: { flexDirection: 'row', gap: 2, height: 22, borderRadius: radii.chip, overflow: 'hidden' },
  legendLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  name: { flex: 1 },
  share: { minWidth: 52, alignItems: 'flex-end' },
});
