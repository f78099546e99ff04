import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RecordLoader } from '../staff/records/RecordLoader.jsx';

/** Renders `children(record)` with the live record of the route's `id`, or null without an id. */
export function EditedRecordLoader({ collectionName, children }) {
  const { t } = useTranslation('setup');
  const id = useRoute().params?.id;
  if (!id) return children(null);
  return (
    <RecordLoader collection={collectionName} id={id} title={t(`${collectionName}.title`)}>
      {children}
    </RecordLoader>
  );
}
