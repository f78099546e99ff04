import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLiveDocument } from '../../hooks/staff/useLiveQuery.js';
import { EmptyState } from '../common/EmptyState.jsx';
import { QueryStateView } from '../common/QueryStateView.jsx';
import { ScreenLayout } from '../common/ScreenLayout.jsx';

/** Renders `children(record)` with the live record of the route's `id`, or null without an id. */
export function RecordLoader({ collectionName, children }) {
  const { t } = useTranslation('setup');
  const id = useRoute().params?.id;
  const query = useLiveDocument(id ? `${collectionName}/${id}` : null);

  if (!id || query.record) return children(query.record);
  return (
    <ScreenLayout title={t(`${collectionName}.title`)}>
      <QueryStateView query={query}>
        <EmptyState icon="help-outline" tone="neutral" title={t('common:errors.notFound')} />
      </QueryStateView>
    </ScreenLayout>
  );
}
