import { getTotalCount } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { useThemedStyles } from '../../../hooks/common/useTheme.js';
import { AppText } from '../../common/AppText.jsx';
import { ModalSheet } from '../../common/ModalSheet.jsx';

/** Returns each step's `{ field, expression, result }`, with the numbers of `figures` filled in. */
function listFormulaSteps(figures, { formatMinutes, formatNumber, formatPercent }) {
  const formatDurations = (...durations) => durations.map(formatMinutes);
  const { planned_min: plannedMin, run_min: runMin, good, rework } = figures;
  const shiftMin = plannedMin + figures.break_min + figures.planned_downtime_min;
  const totalCount = getTotalCount(figures);
  const factors = [figures.availability, figures.performance, figures.quality];

  const expressions = {
    planned_min: formatDurations(shiftMin, figures.break_min, figures.planned_downtime_min).join(
      ' − ',
    ),
    run_min: formatDurations(plannedMin, figures.unplanned_downtime_min).join(' − '),
    availability: formatDurations(runMin, plannedMin).join(' ÷ '),
    performance: formatDurations(figures.ideal_min, runMin).join(' ÷ '),
    quality: [good, totalCount].map(formatNumber).join(' ÷ '),
    oee: factors.map(formatPercent).join(' × '),
    first_pass_yield: [good, totalCount + rework].map(formatNumber).join(' ÷ '),
  };
  return Object.entries(expressions).map(([field, expression]) => ({
    field,
    expression,
    result: (field.endsWith('_min') ? formatMinutes : formatPercent)(figures[field]),
  }));
}

export function FormulaSheet({ figures, onClose }) {
  const { t } = useTranslation('performance');
  const styles = useThemedStyles(createStyles);
  const steps = listFormulaSteps(figures, useFormatters());

  return (
    <ModalSheet title={t('formula.title')} onClose={onClose}>
      <AppText variant="caption" color="textSecondary">
        {t('formula.counted', { count: figures.occurrence_count })}. {t('formula.countingRule')}
      </AppText>
      {steps.map(({ field, expression, result }) => (
        <View key={field} accessible style={[styles.step, field === 'oee' && styles.mainStep]}>
          <View style={styles.heading}>
            <AppText variant="label" style={styles.name}>
              {t(`figures.${field}`)}
            </AppText>
            <AppText variant="label" color="brand" tabular>
              {result}
            </AppText>
          </View>
          <AppText variant="caption" color="textSecondary">
            {t(`formula.${field}`)}
          </AppText>
          <AppText variant="caption" weight="medium" tabular>
            {expression}
          </AppText>
        </View>
      ))}
    </ModalSheet>
  );
}

const createStyles = ({ colors, tones, radii, space }) => ({
  step: { gap: 2, padding: space.md, backgroundColor: colors.fill, borderRadius: radii.field },
  mainStep: { backgroundColor: tones.brand.tint },
  heading: { flexDirection: 'row', gap: space.sm },
  name: { flex: 1 },
});
