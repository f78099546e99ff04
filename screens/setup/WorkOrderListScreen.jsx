import { MINUTE_MS, toLocalDate } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow.jsx';
import { SetupList } from '../../components/setup/SetupList.jsx';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useNow } from '../../hooks/common/useNow.js';
import { useQueryTabs } from '../../hooks/setup/useQueryTabs.js';
import { usePlantData } from '../../hooks/staff/usePlantData.js';
import { SETUP_ROUTES } from '../../navigation/routes/setupRoutes.js';
import { WORK_ORDER_QUERIES } from '../../services/api/queries/setupQueries.js';
import { sortByText } from '../../utils/textSorting.js';

const sortWorkOrders = (workOrders) => sortByText(workOrders, 'number').reverse();

export function WorkOrderListScreen({ navigation }) {
  const { t } = useTranslation('setup');
  const { plant } = usePlantData();
  const { formatDate } = useFormatters();
  const now = useNow(MINUTE_MS);
  const listProps = useQueryTabs(WORK_ORDER_QUERIES, sortWorkOrders);

  function getDuePill({ due_date: dueDate, status }) {
    if (!dueDate) return null;
    const date = formatDate(dueDate, 'short');
    const isOverdue = status === 'open' && dueDate < toLocalDate(now, plant.timezone);
    return isOverdue
      ? { tone: 'idle', label: t('workOrders.overdue', { date }) }
      : { label: t('workOrders.due', { date }) };
  }

  return (
    <SetupList
      name="workOrders"
      importKind="job-cards"
      onAdd={() => navigation.navigate(SETUP_ROUTES.workOrderForm)}
      getSearchTexts={(workOrder) => [workOrder.number, workOrder.product]}
      renderRow={(workOrder) => (
        <ListRow
          title={workOrder.number}
          subtitle={`${workOrder.product}\n${t('workOrders.ordered', { quantity: workOrder.qty_ordered })}`}
          pill={getDuePill(workOrder)}
          onPress={() => navigation.navigate(SETUP_ROUTES.workOrderForm, { id: workOrder.id })}
        />
      )}
      {...listProps}
    />
  );
}
