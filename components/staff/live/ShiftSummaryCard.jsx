import { QUANTITY_FIELDS } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme.js';
import { useShiftPerformance } from '../../../hooks/staff/performance/useShiftPerformance.js';
import { AppText } from '../../common/AppText.jsx';
import { Card } from '../../common/Card.jsx';
import { PerformanceFigures } from '../records/PerformanceFigures.jsx';
import { StatusBreakdown } from './StatusBreakdown.jsx';

const ACTIVITY_FIELDS = ['planned_min', 'planned_downtime_min', ...QUANTITY_FIELDS];
const isEmptyTotal = (total) => ACTIVITY_FIELDS.every((field) => total[field] === 0);

export function ShiftSummaryCard({ board, isWide }) {
  const { t } = useTranslation('floor');
  const report = useShiftPerformance();
  const hasNoActivity =
    !board.hasOpenActivity && report.total !== null && isEmptyTotal(report.total);
  const columnStyle = isWide && styles.column;

  return (
    <Card style={[styles.card, isWide && styles.wideCard]}>
      {hasNoActivity ? (
        <View style={columnStyle}>
          <AppText role="heading" variant="heading">
            {t('live.noActivity')}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t('live.noActivityMessage')}
          </AppText>
        </View>
      ) : (
        <PerformanceFigures oeeLabel={t('live.shiftOee')} report={report} style={columnStyle} />
      )}
      <StatusBreakdown
        counts={board.statusCounts}
        selectedStatus={board.statusFilter}
        onToggle={board.toggleStatusFilter}
        style={columnStyle}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACE.xs },
  wideCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xxl,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
  },
  column: { flex: 1 },
});
