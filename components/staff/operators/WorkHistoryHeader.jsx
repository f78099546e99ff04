import { useNavigation } from '@react-navigation/native';
import { countDatesInRange, MAX_REPORT_DAYS } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme.js';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { DATE_RANGE_PRESETS } from '../../../hooks/staff/operators/useDateRange.js';
import { useReportQuery } from '../../../hooks/staff/performance/useReportQuery.js';
import { useCanSupervise } from '../../../hooks/staff/records/useCanSupervise.js';
import { FACE_ROUTES } from '../../../navigation/routes/faceRoutes.js';
import { Card } from '../../common/Card.jsx';
import { DateTimeField } from '../../common/form/DateTimeField.jsx';
import { ListRow } from '../../common/ListRow.jsx';
import { RowGroup } from '../../common/RowGroup.jsx';
import { SegmentedTabs } from '../../common/SegmentedTabs.jsx';
import { PerformanceFigures } from '../records/PerformanceFigures.jsx';

function FaceEnrolmentLink({ operator }) {
  const { t } = useTranslation('floor');
  const navigation = useNavigation();
  const { formatDay } = useFormatters();
  const isEnrolled = Boolean(operator.enrolled_at);
  return (
    <RowGroup>
      <ListRow
        icon="scan-outline"
        tone={isEnrolled ? 'running' : 'idle'}
        title={isEnrolled ? t('workHistory.faceData') : t('workHistory.enrolFace')}
        subtitle={
          isEnrolled
            ? t('workHistory.enrolledOn', { date: formatDay(operator.enrolled_at) })
            : t('workHistory.enrolFaceHint')
        }
        onPress={() => navigation.navigate(FACE_ROUTES.enrolment, { operatorId: operator.id })}
      />
    </RowGroup>
  );
}

function OperatorTotals({ operatorId, range: { fromDate, toDate } }) {
  const { t } = useTranslation('floor');
  const { status, report, retry } = useReportQuery({
    fromDate,
    toDate,
    groupBy: 'operator',
    filters: { operator_id: operatorId },
  });
  return (
    <Card>
      <PerformanceFigures
        oeeLabel={t('workHistory.oee')}
        report={{ status, retry, total: report?.total }}
      />
    </Card>
  );
}

/** The way to face enrolment, the date range from `useDateRange`, and the totals of that range. */
export function WorkHistoryHeader({ operator, range }) {
  const { t } = useTranslation('floor');
  const canSupervise = useCanSupervise();
  const dateFieldProps = { mode: 'date', maxDate: range.today, style: styles.dateField };
  const isReportable = countDatesInRange(range.fromDate, range.toDate) <= MAX_REPORT_DAYS;

  return (
    <>
      {canSupervise && !operator.archived && <FaceEnrolmentLink operator={operator} />}
      <SegmentedTabs
        options={DATE_RANGE_PRESETS.map((value) => ({
          value,
          label: t(`workHistory.ranges.${value}`),
        }))}
        value={range.preset}
        onChange={range.setPreset}
      />
      {range.preset === 'custom' && (
        <View style={styles.dateFields}>
          <DateTimeField
            label={t('workHistory.from')}
            value={range.fromDate}
            onChange={range.setFromDate}
            {...dateFieldProps}
          />
          <DateTimeField
            label={t('workHistory.to')}
            value={range.toDate}
            onChange={range.setToDate}
            {...dateFieldProps}
          />
        </View>
      )}
      {isReportable && <OperatorTotals operatorId={operator.id} range={range} />}
    </>
  );
}

const styles = StyleSheet.create({
  dateFields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  dateField: { flexBasis: 200, flexGrow: 1 },
});
