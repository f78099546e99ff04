import { useTranslation } from 'react-i18next';
import { useLiveDocument } from '../../../hooks/staff/useLiveQuery.js';
import { EmptyState } from '../../common/EmptyState.jsx';
import { QueryStateView } from '../../common/QueryStateView.jsx';
import { ScreenLayout } from '../../common/ScreenLayout.jsx';

/**
 * Follows one record and renders the screen that `children(record)` returns. Until the record is
 * there, it renders a screen titled `title` with the loading, offline, error or not-found state.
 */
export function RecordLoader({ collection, id, title, children }) {
  const { t } = useTranslation('floor');
  const query = useLiveDocument(`${collection}/${id}`);
  if (query.record) return children(query.record);

  return (
    <ScreenLayout title={title}>
      <QueryStateView query={query}>
        <EmptyState
          icon="help-circle-outline"
          title={t('notFound.title')}
          message={t('notFound.message')}
        />
      </QueryStateView>
    </ScreenLayout>
  );
}
