import { sortJobCards } from '@shiftmark/domain';
import { JobCardRow } from '../../components/setup/JobCardRow.jsx';
import { SetupList } from '../../components/setup/SetupList.jsx';
import { useQueryTabs } from '../../hooks/setup/useQueryTabs.js';
import { usePlantData } from '../../hooks/staff/usePlantData.js';
import { SETUP_ROUTES } from '../../navigation/routes/setupRoutes.js';
import { JOB_CARD_QUERIES } from '../../services/api/queries/setupQueries.js';

export function JobCardListScreen({ navigation }) {
  const { machinesById, operatorsById } = usePlantData();
  const listProps = useQueryTabs(JOB_CARD_QUERIES, sortJobCards);

  return (
    <SetupList
      name="jobCards"
      importKind="job-cards"
      onAdd={() => navigation.navigate(SETUP_ROUTES.jobCardForm)}
      getSearchTexts={(jobCard) => [
        jobCard.work_order_number,
        jobCard.product,
        jobCard.operation,
        machinesById[jobCard.machine_id]?.code,
        operatorsById[jobCard.assigned_operator_id]?.full_name,
      ]}
      renderRow={(jobCard) => <JobCardRow jobCard={jobCard} />}
      {...listProps}
    />
  );
}
