import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText.jsx';
import { Card } from '../../../components/common/Card.jsx';
import { IconChip } from '../../../components/common/IconChip.jsx';
import { useDowntimeAppearance } from '../../../components/staff/records/DowntimeRow.jsx';
import { ElapsedTimer } from '../../../components/staff/records/ElapsedTimer.jsx';
import { RecordDetailLayout } from '../../../components/staff/records/RecordDetailLayout.jsx';
import { RecordHeading } from '../../../components/staff/records/RecordHeading.jsx';
import { RecordLoader } from '../../../components/staff/records/RecordLoader.jsx';
import { useRecordFacts } from '../../../hooks/staff/records/useRecordFacts.js';
import { useRecordTexts } from '../../../hooks/staff/records/useRecordTexts.js';

function DowntimeSummary({ event }) {
  const { t } = useTranslation('floor');
  const { getReasonLabel, formatShortDuration } = useRecordTexts();
  const appearance = useDowntimeAppearance(event);
  return (
    <Card>
      <RecordHeading
        leading={<IconChip {...appearance} />}
        title={getReasonLabel(event.reason_id)}
        subtitle={event.planned ? t('downtime.planned') : t('downtime.unplanned')}
        trailing={
          event.end_at === null ? (
            <ElapsedTimer startAt={event.start_at} />
          ) : (
            <AppText variant="title">{formatShortDuration(event.end_at - event.start_at)}</AppText>
          )
        }
      />
    </Card>
  );
}

function DowntimeDetail({ title, event }) {
  const { t } = useTranslation('floor');
  const { operator, context, notes, createTimeFact } = useRecordFacts(event);
  return (
    <RecordDetailLayout
      title={title}
      collection="downtimeEvents"
      record={event}
      summary={<DowntimeSummary event={event} />}
      facts={[
        operator,
        ...context,
        createTimeFact('start_at'),
        createTimeFact('end_at'),
        { label: t('fields.source'), value: t(`downtime.sources.${event.source}`) },
        ...notes,
      ]}
    />
  );
}

export function DowntimeDetailScreen({ route }) {
  const { t } = useTranslation('floor');
  const title = t('fields.downtime');
  return (
    <RecordLoader collection="downtimeEvents" id={route.params.id} title={title}>
      {(record) => <DowntimeDetail title={title} event={record} />}
    </RecordLoader>
  );
}
