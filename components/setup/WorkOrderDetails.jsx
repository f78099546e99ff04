import { useNavigation } from '@react-navigation/native';
import { OPEN_CARD_STATUSES } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { getNextCardValues } from '../../hooks/setup/useJobCardForm.js';
import { useLiveQuery } from '../../hooks/staff/useLiveQuery.js';
import { SETUP_ROUTES } from '../../navigation/routes/setupRoutes.js';
import { createWorkOrderCardsQuery } from '../../services/api/queries/setupQueries.js';
import { ListRow } from '../common/ListRow.jsx';
import { ListSkeleton } from '../common/ListSkeleton.jsx';
import { QueryStateView } from '../common/QueryStateView.jsx';
import { RowGroup } from '../common/RowGroup.jsx';
import { SectionTitle } from '../common/SectionTitle.jsx';
import { ArchiveRow } from './ArchiveRow.jsx';
import { ConfirmedActionRow } from './ConfirmedActionRow.jsx';
import { JobCardRow } from './JobCardRow.jsx';

/** A saved work order's job cards, and the actions that close, reopen and archive it. */
export function WorkOrderDetails({ workOrder }) {
  const { t } = useTranslation('setup');
  const navigation = useNavigation();
  const query = useLiveQuery(createWorkOrderCardsQuery(workOrder.id));
  const jobCards = [...query.records].sort((first, second) => first.seq - second.seq);
  const openCount = jobCards.filter(({ status }) => OPEN_CARD_STATUSES.includes(status)).length;
  const isOpen = workOrder.status === 'open';
  const textKey = isOpen ? 'workOrders.close' : 'workOrders.reopen';

  const addJobCard = () =>
    navigation.navigate(SETUP_ROUTES.jobCardForm, {
      presetValues: getNextCardValues(workOrder, jobCards),
    });

  return (
    <QueryStateView query={query} skeleton={<ListSkeleton rowCount={2} />}>
      {(isOpen || jobCards.length > 0) && <SectionTitle title={t('jobCards.title')} />}
      <RowGroup>
        {jobCards.map((jobCard) => (
          <JobCardRow key={jobCard.id} jobCard={jobCard} showsWorkOrder={false} />
        ))}
        {isOpen && (
          <ListRow icon="add" tone="brand" title={t('jobCards.add')} onPress={addJobCard} />
        )}
      </RowGroup>
      <RowGroup>
        <ConfirmedActionRow
          textKey={textKey}
          textParams={{ name: workOrder.number }}
          message={t(`${textKey}.message`, { count: openCount })}
          icon={isOpen ? 'lock-closed-outline' : 'lock-open-outline'}
          callableName="setWorkOrderStatus"
          data={{ id: workOrder.id, status: isOpen ? 'closed' : 'open' }}
        />
        {!isOpen && (
          <ArchiveRow collectionName="workOrders" record={workOrder} name={workOrder.number} />
        )}
      </RowGroup>
    </QueryStateView>
  );
}
