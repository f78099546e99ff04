import { countDatesInRange } from '@shiftmark/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { useThemedStyles } from '../../../hooks/common/useTheme.js';
import { AppIcon } from '../../common/AppIcon.jsx';
import { AppText } from '../../common/AppText.jsx';
import { Card } from '../../common/Card.jsx';
import { ProgressBar } from '../../common/ProgressBar.jsx';
import { StatFigure } from '../../common/StatFigure.jsx';
import { TouchSurface } from '../../common/TouchSurface.jsx';
import { ChangeFigure, getChangePoints } from './ChangeFigure.jsx';
import { FormulaSheet } from './FormulaSheet.jsx';
import { OeeRing } from './OeeRing.jsx';

const FACTOR_FIELDS = ['availability', 'performance', 'quality'];

/** Returns null while `previousTotal` is not loaded. */
function getComparisonText(t, { total, request }, previousTotal) {
  if (total.oee === null) return t('change.noOee');
  if (previousTotal === null) return null;
  if (previousTotal.oee === null) return t('change.none');
  return t('change.against', { count: countDatesInRange(request.fromDate, request.toDate) });
}

function FactorBar({ field, ratio, previousRatio }) {
  const { t } = useTranslation('performance');
  const styles = useThemedStyles(createStyles);
  const label = t(`figures.${field}`);
  const percent = useFormatters().formatPercent(ratio);
  const points = getChangePoints(ratio, previousRatio);

  return (
    <View>
      <View accessible aria-label={`${label} ${percent}`} style={styles.line}>
        <AppText variant="caption" color="textSecondary" style={styles.factorLabel}>
          {label}
        </AppText>
        <AppText variant="label" tabular>
          {percent}
        </AppText>
      </View>
      <View style={[styles.line, styles.barLine]}>
        <ProgressBar ratio={ratio} style={styles.fill} />
        {points !== null && <ChangeFigure points={points} />}
      </View>
    </View>
  );
}

export function OeeSummaryCard({ report, previousTotal }) {
  const { t } = useTranslation('performance');
  const { formatMinutes, formatNumber, formatPercent } = useFormatters();
  const styles = useThemedStyles(createStyles);
  const [showsFormula, setShowsFormula] = useState(false);
  const { total } = report;
  const oeePoints = getChangePoints(total.oee, previousTotal?.oee ?? null);
  const statistics = {
    good: formatNumber(total.good),
    unplanned_downtime_min: formatMinutes(total.unplanned_downtime_min),
    first_pass_yield: formatPercent(total.first_pass_yield),
  };

  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <OeeRing oee={total.oee} />
        <View style={styles.factors}>
          {FACTOR_FIELDS.map((field) => (
            <FactorBar
              key={field}
              field={field}
              ratio={total[field]}
              previousRatio={oeePoints === null ? null : previousTotal[field]}
            />
          ))}
        </View>
      </View>
      <View style={[styles.line, styles.comparison]}>
        {oeePoints !== null && <ChangeFigure points={oeePoints} isPill />}
        <AppText variant="caption" color="textMuted" style={styles.fill}>
          {getComparisonText(t, report, previousTotal)}
        </AppText>
      </View>
      <View style={styles.statistics}>
        {Object.entries(statistics).map(([field, value]) => (
          <StatFigure
            key={field}
            variant="heading"
            label={t(`figures.${field}`)}
            value={value}
            style={styles.statistic}
          />
        ))}
      </View>
      <TouchSurface
        label={t('formula.title')}
        onPress={() => setShowsFormula(true)}
        style={[styles.line, styles.link]}
      >
        <AppIcon name="calculator-outline" color="brand" size={18} />
        <AppText variant="label" color="brand" style={styles.fill}>
          {t('formula.title')}
        </AppText>
        <AppIcon name="chevron-forward" color="textMuted" size={18} />
      </TouchSurface>
      {showsFormula && <FormulaSheet figures={total} onClose={() => setShowsFormula(false)} />}
    </Card>
  );
}

const createStyles = ({ colors, space }) => ({
  card: { paddingBottom: 0 },
  // The factors move under the ring when their labels do not fit beside it.
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
  },
  factors: { flexGrow: 1, gap: space.sm },
  factorLabel: { flexGrow: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  barLine: { minHeight: 16 },
  comparison: { minHeight: 24 },
  fill: { flex: 1 },
  statistics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  statistic: { flexGrow: 1, flexShrink: 1 },
  link: { minHeight: 48, borderTopWidth: 1, borderColor: colors.hairline },
});
