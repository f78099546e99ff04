import { sumEntryQuantities } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card.jsx';
import { InitialsAvatar } from '../../../components/common/InitialsAvatar.jsx';
import { QueryStateView } from '../../../components/common/QueryStateView.jsx';
import { RowGroup } from '../../../components/common/RowGroup.jsx';
import { SectionTitle } from '../../../components/common/SectionTitle.jsx';
import { TonePill } from '../../../components/common/TonePill.jsx';
import { DowntimeRow } from '../../../components/staff/records/DowntimeRow.jsx';
import { EntryRow } from '../../../components/staff/records/EntryRow.jsx';
import { QuantityFigures } from '../../../components/staff/records/QuantityFigures.jsx';
import { RecordDetailLayout } from '../../../components/staff/records/RecordDetailLayout.jsx';
import { RecordHeading } from '../../../components/staff/records/RecordHeading.jsx';
import { RecordLoader } from '../../../components/staff/records/RecordLoader.jsx';
import { useRecordFacts } from '../../../hooks/staff/records/useRecordFacts.js';
import { useRecordTexts } from '../../../hooks/staff/records/useRecordTexts.js';
import { useSessionRecords } from '../../../hooks/staff/records/useSessionRecords.js';

function SessionSummary({ session, records }) {
  const { t } = useTranslation('floor');
  const { getOperatorName, getCheckInMethodText } = useRecordTexts();
  const name = getOperatorName(session.operator_id);
  return (
    <Card>
      <RecordHeading
        leading={<InitialsAvatar name={name} />}
        title={name}
        subtitle={getCheckInMethodText(session)}
        trailing={
          session.check_out_at === null && (
            <TonePill tone="running" label={t('operators.checkedIn')} />
          )
        }
      />
      {records.query.status === 'ready' && (
        <QuantityFigures quantities={sumEntryQuantities(records.entries)} />
      )}
    </Card>
  );
}

function RecordSection({ title, records, Row }) {
  if (records.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      <RowGroup>
        {records.map((record) => (
          <Row key={record.id} record={record} />
        ))}
      </RowGroup>
    </>
  );
}

function SessionDetail({ title, session }) {
  const { t } = useTranslation('floor');
  const { context, createTimeFact } = useRecordFacts(session);
  const records = useSessionRecords(session.id);
  const closeReason = session.close_reason && t(`session.closeReasons.${session.close_reason}`);

  return (
    <RecordDetailLayout
      title={title}
      collection="checkSessions"
      record={session}
      summary={<SessionSummary session={session} records={records} />}
      facts={[
        ...context,
        createTimeFact('check_in_at'),
        createTimeFact('check_out_at'),
        { label: t('fields.closeReason'), value: closeReason },
      ]}
    >
      <QueryStateView query={records.query}>
        <RecordSection
          title={t('machine.tabs.productionEntries')}
          records={records.entries}
          Row={EntryRow}
        />
        <RecordSection
          title={t('machine.tabs.downtimeEvents')}
          records={records.downtimeEvents}
          Row={DowntimeRow}
        />
      </QueryStateView>
    </RecordDetailLayout>
  );
}

export function SessionDetailScreen({ route }) {
  const { t } = useTranslation('floor');
  const title = t('session.title');
  return (
    <RecordLoader collection="checkSessions" id={route.params.id} title={title}>
      {(record) => <SessionDetail title={title} session={record} />}
    </RecordLoader>
  );
}
