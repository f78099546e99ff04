import { listDatesInRange } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { ChartCard } from './ChartCard.jsx';
import { ExpandableList } from './ExpandableList.jsx';
import { LabelledBar } from './LabelledBar.jsx';
import { TrendChart } from './TrendChart.jsx';

/** OEE by day, as a chart and as a list. It renders nothing until two days have an OEE. */
export function TrendCard({ report }) {
  const { t } = useTranslation('performance');
  const { formatDate, formatPercent } = useFormatters();
  const dates = listDatesInRange(report.request.fromDate, report.request.toDate);
  const measuredDays = report.days.filter((day) => day.oee !== null);
  if (measuredDays.length < 2) return null;

  const oeeByDate = new Map(measuredDays.map((day) => [day.date, day.oee]));
  const rankedDays = [...measuredDays].sort((first, second) => second.oee - first.oee);
  const describeDay = (day) => `${formatPercent(day.oee)} (${formatDate(day.date, 'short')})`;
  const summary = t('trend.summary', {
    highest: describeDay(rankedDays[0]),
    lowest: describeDay(rankedDays[rankedDays.length - 1]),
  });

  return (
    <ChartCard title={t('trend.title')} caption={summary}>
      <TrendChart
        days={dates.map((date) => ({ date, oee: oeeByDate.get(date) ?? null }))}
        label={`${t('trend.title')}. ${summary}`}
      />
      <ExpandableList
        items={measuredDays}
        initialCount={0}
        expandLabel={t('trend.showDays')}
        renderItem={({ date, oee }) => (
          <LabelledBar key={date} name={formatDate(date)} value={formatPercent(oee)} ratio={oee} />
        )}
      />
    </ChartCard>
  );
}
