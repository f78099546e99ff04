import { QUANTITY_FIELDS } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card.jsx';
import { getJobCardPill } from '../../../components/common/jobCardPill.js';
import { ProgressBar } from '../../../components/common/ProgressBar.jsx';
import { TonePill } from '../../../components/common/TonePill.jsx';
import { QuantityFigures } from '../../../components/staff/records/QuantityFigures.jsx';
import { RecordDetailLayout } from '../../../components/staff/records/RecordDetailLayout.jsx';
import { RecordHeading } from '../../../components/staff/records/RecordHeading.jsx';
import { RecordLoader } from '../../../components/staff/records/RecordLoader.jsx';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { useRecordTexts } from '../../../hooks/staff/records/useRecordTexts.js';
import { getJobCardTitle } from '../../../utils/textParts.js';

function JobCardProgress({ jobCard }) {
  const { t } = useTranslation();
  const quantities = Object.fromEntries(
    QUANTITY_FIELDS.map((field) => [field, jobCard[`qty_${field}`]]),
  );
  return (
    <Card>
      <RecordHeading
        title={getJobCardTitle(jobCard)}
        subtitle={jobCard.product}
        trailing={<TonePill {...getJobCardPill(t, jobCard)} />}
      />
      <ProgressBar ratio={jobCard.qty_good / jobCard.qty_planned} />
      <QuantityFigures quantities={quantities} />
    </Card>
  );
}

function JobCardDetail({ title, jobCard }) {
  const { t } = useTranslation('floor');
  const { formatDate, formatDateTime } = useFormatters();
  const { getMachineCode, getShiftName, getOperatorName } = useRecordTexts();
  const createFact = (labelKey, value, formatValue) => ({
    label: t(labelKey),
    value: value && formatValue(value),
  });

  return (
    <RecordDetailLayout
      title={title}
      collection="jobCards"
      record={jobCard}
      summary={<JobCardProgress jobCard={jobCard} />}
      facts={[
        {
          label: t('fields.progress'),
          value: t('progress', { done: jobCard.qty_good, planned: jobCard.qty_planned }),
        },
        createFact('fields.machine', jobCard.machine_id, getMachineCode),
        createFact('fields.shift', jobCard.shift_id, getShiftName),
        createFact('fields.assignedTo', jobCard.assigned_operator_id, getOperatorName),
        createFact('fields.dueDate', jobCard.due_date, formatDate),
        createFact('fields.completed_at', jobCard.completed_at, formatDateTime),
      ]}
    />
  );
}

export function JobCardDetailScreen({ route }) {
  const { t } = useTranslation('floor');
  const title = t('fields.job_card_id');
  return (
    <RecordLoader collection="jobCards" id={route.params.id} title={title}>
      {(record) => <JobCardDetail title={title} jobCard={record} />}
    </RecordLoader>
  );
}
