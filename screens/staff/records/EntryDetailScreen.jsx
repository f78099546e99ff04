import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card.jsx';
import { QuantityFigures } from '../../../components/staff/records/QuantityFigures.jsx';
import { RecordDetailLayout } from '../../../components/staff/records/RecordDetailLayout.jsx';
import { RecordLoader } from '../../../components/staff/records/RecordLoader.jsx';
import { useRecordFacts } from '../../../hooks/staff/records/useRecordFacts.js';

function EntryDetail({ title, entry }) {
  const { operator, context, notes, createTimeFact } = useRecordFacts(entry);
  return (
    <RecordDetailLayout
      title={title}
      collection="productionEntries"
      record={entry}
      summary={
        <Card>
          <QuantityFigures quantities={entry} isMuted={entry.status === 'voided'} />
        </Card>
      }
      facts={[operator, ...context, createTimeFact('recorded_at'), ...notes]}
    />
  );
}

export function EntryDetailScreen({ route }) {
  const { t } = useTranslation('floor');
  const title = t('entry.title');
  return (
    <RecordLoader collection="productionEntries" id={route.params.id} title={title}>
      {(record) => <EntryDetail title={title} entry={record} />}
    </RecordLoader>
  );
}
