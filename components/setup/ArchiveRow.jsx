import { isRecordArchived } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { ConfirmedActionRow } from './ConfirmedActionRow.jsx';

/** Archives `record`, or restores it when it is archived. `name` is what the dialog calls it. */
export function ArchiveRow({ collectionName, record, name }) {
  const { t } = useTranslation('setup');
  const archives = !isRecordArchived(collectionName, record);
  const textKey = archives ? 'archive' : 'restore';
  return (
    <ConfirmedActionRow
      title={t(`${collectionName}.${textKey}`)}
      textKey={textKey}
      textParams={{ name }}
      message={archives ? t(`${collectionName}.archiveMessage`) : t('restore.message')}
      icon={archives ? 'archive-outline' : 'arrow-undo-outline'}
      destructive={archives}
      callableName="setRecordArchived"
      data={{ collection: collectionName, id: record.id, archived: archives }}
    />
  );
}
