import { useNavigationState } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { INTEGRATIONS_ROUTES } from '../../navigation/routes/integrationsRoutes.js';
import { createAnyRecordQuery } from '../../services/api/queries/setupQueries.js';
import { combineQueryStates, useLiveQuery } from '../staff/useLiveQuery.js';

/**
 * Returns the `SetupList` props for a collection too large to load whole. `queries` maps each
 * tab's name to its descriptor, and only the chosen tab is followed.
 */
export function useQueryTabs(queries, sortRecords) {
  const { t } = useTranslation('setup');
  const tabNames = Object.keys(queries);
  const [tabName, setTabName] = useState(tabNames[0]);
  // An import writes thousands of records, which the covered list need not receive and sort.
  const isImportOpen = useNavigationState(({ routes }) =>
    routes.some((route) => route.name === INTEGRATIONS_ROUTES.import),
  );
  const tabQuery = useLiveQuery(isImportOpen ? null : queries[tabName]);
  const anyRecord = useLiveQuery(createAnyRecordQuery(queries[tabName].collection));
  const records = useMemo(() => sortRecords(tabQuery.records), [sortRecords, tabQuery.records]);

  const options = tabNames.map((value) => ({ value, label: t(`tabs.${value}`) }));
  return {
    query: combineQueryStates([tabQuery, anyRecord]),
    records,
    isCollectionEmpty: records.length === 0 && anyRecord.records.length === 0,
    isTruncated: records.length === queries[tabName].limit,
    tabs: { options, value: tabName, onChange: setTabName },
  };
}
