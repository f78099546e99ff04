import { useTranslation } from 'react-i18next';
import { NoticeBanner } from '../../common/NoticeBanner.jsx';
import { ScreenLayout } from '../../common/ScreenLayout.jsx';
import { CorrectionButtons } from '../corrections/CorrectionButtons.jsx';
import { RevisionHistory } from '../corrections/RevisionHistory.jsx';
import { FactList } from './FactList.jsx';

/** A record's screen: its `summary`, `facts`, corrections and history, then `children`. */
export function RecordDetailLayout({ title, collection, record, summary, facts, children }) {
  const { t } = useTranslation('floor');
  return (
    <ScreenLayout title={title}>
      {record.status === 'voided' && (
        <NoticeBanner
          tone="neutral"
          icon="ban-outline"
          title={t('voided')}
          message={t('voidedMessage')}
        />
      )}
      {summary}
      <FactList facts={facts} />
      <CorrectionButtons collection={collection} record={record} />
      <RevisionHistory record={record} />
      {children}
    </ScreenLayout>
  );
}
