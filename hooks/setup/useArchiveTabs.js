import { isRecordArchived } from '@shiftmark/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sortByText } from '../../utils/textSorting.js';
import { usePlantData } from '../staff/usePlantData.js';

/**
 * Returns the `SetupList` props for a collection of the plant's live data, sorted by `sortField`.
 * The tabs appear only once a record is archived.
 */
export function useArchiveTabs(collectionName, sortField) {
  const { t } = useTranslation('setup');
  const allRecords = usePlantData()[collectionName];
  const [chosenTab, setChosenTab] = useState('current');

  const hasArchived = allRecords.some((record) => isRecordArchived(collectionName, record));
  const showsArchived = hasArchived && chosenTab === 'archived';
  const records = useMemo(
    () =>
      sortByText(
        allRecords.filter((record) => isRecordArchived(collectionName, record) === showsArchived),
        sortField,
      ),
    [allRecords, collectionName, showsArchived, sortField],
  );

  const options = ['current', 'archived'].map((value) => ({ value, label: t(`tabs.${value}`) }));
  return {
    records,
    isCollectionEmpty: allRecords.length === 0,
    tabs: hasArchived ? { options, value: chosenTab, onChange: setChosenTab } : null,
  };
}
