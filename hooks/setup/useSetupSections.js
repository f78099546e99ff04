import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { SETUP_ICONS } from '../../constants/setupIcons.js';
import { SETUP_ROUTES } from '../../navigation/routes/setupRoutes.js';
import { fetchCount } from '../../services/api/firestoreReads.js';
import {
  ACTIVE_KIOSKS_QUERY,
  JOB_CARD_QUERIES,
  STAFF_USERS_QUERY,
  WORK_ORDER_QUERIES,
} from '../../services/api/queries/setupQueries.js';
import { joinTextParts } from '../../utils/textParts.js';
import { sortByText } from '../../utils/textSorting.js';
import { formatTimezoneName } from '../../utils/timezoneName.js';
import { useServices } from '../common/useServices.js';
import { useLiveQuery } from '../staff/useLiveQuery.js';
import { usePlantData } from '../staff/usePlantData.js';
import { useStaffUser } from '../staff/useStaffUser.js';

const SECTION_ROWS = {
  plant: ['machines', 'shifts', 'operators', 'kiosks'],
  production: ['workOrders', 'jobCards', 'reasons'],
  company: ['staffUsers', 'plantSettings'],
};

const isCurrent = (record) => !record.archived;

/** Counts on the server whenever the screen gains focus, which reads no documents. */
function useServerCount(descriptor) {
  const { firebase } = useServices();
  const { plant_id: plantId } = useStaffUser();
  const { data, refetch } = useQuery({
    queryKey: ['count', plantId, descriptor],
    queryFn: () => fetchCount(firebase, plantId, descriptor),
    enabled: false,
  });
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );
  return data;
}

function useLiveCount(descriptor, isCounted = () => true) {
  const { status, records } = useLiveQuery(descriptor);
  return status === 'ready' ? records.filter(isCounted).length : undefined;
}

/** Returns the Setup tab's sections, each row with a summary of what its list holds. */
export function useSetupSections() {
  const { t } = useTranslation('setup');
  const { plant, machines, shifts, operators, reasons } = usePlantData();
  const currentOperators = operators.filter(isCurrent);
  const counts = {
    machines: machines.filter(isCurrent).length,
    operators: currentOperators.length,
    reasons: reasons.filter((reason) => reason.active).length,
    kiosks: useLiveCount(ACTIVE_KIOSKS_QUERY),
    staffUsers: useLiveCount(STAFF_USERS_QUERY, (staffUser) => staffUser.active),
    workOrders: useServerCount(WORK_ORDER_QUERIES.open),
    jobCards: useServerCount(JOB_CARD_QUERIES.open),
  };

  const describeCount = (name) =>
    counts[name] === undefined ? null : t(`${name}.count`, { count: counts[name] });
  const unenrolledCount = currentOperators.filter(
    (operator) => operator.active && operator.enrolled_at === null,
  ).length;
  const shiftNames = sortByText(shifts.filter(isCurrent), 'start_time').map(({ name }) => name);
  const summaries = {
    shifts: shiftNames.join(t('listSeparator')) || t('shifts.none'),
    operators: joinTextParts([
      describeCount('operators'),
      unenrolledCount > 0 && t('operators.unenrolledCount', { count: unenrolledCount }),
    ]),
    plantSettings: formatTimezoneName(plant.timezone),
  };

  return Object.entries(SECTION_ROWS).map(([sectionName, rowNames]) => ({
    title: t(`sections.${sectionName}`),
    rows: rowNames.map((name) => ({
      routeName: SETUP_ROUTES[name],
      icon: SETUP_ICONS[name],
      title: t(`${name}.title`),
      subtitle: summaries[name] ?? describeCount(name),
    })),
  }));
}
