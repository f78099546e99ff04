import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState.jsx';
import { NoticeBanner } from '../common/NoticeBanner.jsx';
import { ImportSummaryCard } from './ImportSummaryCard.jsx';

/** What a finished import did. */
export function ImportOutcome({ kind, counts, onShowRows }) {
  const { t } = useTranslation('import');
  return (
    <>
      <EmptyState
        icon="checkmark-circle-outline"
        tone="running"
        title={t('finished.title')}
        message={t(`finished.message.${kind}`)}
      />
      <ImportSummaryCard counts={counts} />
      {counts.rows.error > 0 && (
        <NoticeBanner
          tone="idle"
          title={t('finished.leftOut', { count: counts.rows.error })}
          message={t('finished.leftOutHint')}
          onPress={onShowRows}
        />
      )}
    </>
  );
}
