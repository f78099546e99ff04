import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePlantData } from '../../hooks/staff/usePlantData.js';
import { SETUP_ROUTES } from '../../navigation/routes/setupRoutes.js';
import { getJobCardTitle, joinTextParts } from '../../utils/textParts.js';
import { ListRow } from '../common/ListRow.jsx';
import { getJobCardPill } from '../common/jobCardPill.js';

/** `showsWorkOrder` is false in a work order's own list, where the step leads the title. */
export function JobCardRow({ jobCard, showsWorkOrder = true }) {
  const { t } = useTranslation('setup');
  const navigation = useNavigation();
  const { machinesById } = usePlantData();
  const progress = t('jobCards.progress', { good: jobCard.qty_good, planned: jobCard.qty_planned });
  const machineCode = machinesById[jobCard.machine_id]?.code ?? t('jobCards.anyMachine');
  const details = joinTextParts([machineCode, progress]);
  const stepTitle = joinTextParts([String(jobCard.seq), jobCard.operation]);

  return (
    <ListRow
      title={showsWorkOrder ? getJobCardTitle(jobCard) : stepTitle}
      subtitle={showsWorkOrder ? `${jobCard.product}\n${details}` : details}
      pill={getJobCardPill(t, jobCard)}
      onPress={() => navigation.navigate(SETUP_ROUTES.jobCardForm, { id: jobCard.id })}
    />
  );
}
