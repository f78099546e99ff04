import { sumBy } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { useReportNames } from '../../../hooks/staff/performance/useReportNames.js';
import { ChartCard } from './ChartCard.jsx';
import { ExpandableList } from './ExpandableList.jsx';
import { LabelledBar } from './LabelledBar.jsx';

const INITIAL_BAR_COUNT = 5;
const DEFECT_TONES = { rejected: 'neutral', rework: 'idle', scrap: 'down' };

/** `items` are `{ reasonId, tag, tone, amount }`, largest first. Each shows the running share. */
function ParetoCard({ title, emptyText, items, formatAmount }) {
  const { t } = useTranslation('performance');
  const { formatPercent } = useFormatters();
  const { getReasonName } = useReportNames();
  const sumAmounts = (count) => sumBy(items.slice(0, count), (item) => item.amount);
  const total = sumAmounts(items.length);
  const caption =
    items.length > 0 ? t('pareto.caption', { total: formatAmount(total) }) : emptyText;

  return (
    <ChartCard title={title} caption={caption}>
      <ExpandableList
        items={items}
        initialCount={INITIAL_BAR_COUNT}
        renderItem={({ reasonId, tag, tone, amount }, index) => (
          <LabelledBar
            key={`${reasonId} ${tag}`}
            name={getReasonName(reasonId)}
            tag={tag}
            tone={tone}
            value={formatAmount(amount)}
            ratio={amount / items[0].amount}
            note={formatPercent(sumAmounts(index + 1) / total)}
          />
        )}
      />
    </ChartCard>
  );
}

export function DowntimeParetoCard({ reasons }) {
  const { t } = useTranslation('performance');
  return (
    <ParetoCard
      title={t('pareto.downtimeTitle')}
      emptyText={t('pareto.noDowntime')}
      formatAmount={useFormatters().formatMinutes}
      items={reasons.map((reason) => ({
        reasonId: reason.reason_id,
        tag: reason.planned ? t('stopKinds.planned') : null,
        tone: reason.planned ? 'planned' : 'down',
        amount: reason.duration_min,
      }))}
    />
  );
}

export function DefectParetoCard({ reasons }) {
  const { t } = useTranslation('performance');
  return (
    <ParetoCard
      title={t('pareto.defectTitle')}
      emptyText={t('pareto.noDefects')}
      formatAmount={useFormatters().formatNumber}
      items={reasons.map((reason) => ({
        reasonId: reason.reason_id,
        tag: t(`columns.${reason.field}`),
        tone: DEFECT_TONES[reason.field],
        amount: reason.count,
      }))}
    />
  );
}
