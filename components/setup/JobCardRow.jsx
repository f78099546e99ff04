import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePlantData } from '../../hooks/staff/usePlantData.js';
import { SETUP_ROUTES } from '../../navigation/routes/setupRoutes.js';
import { ListRow } from '../common/ListRow.jsx';
import { TonePill } from '../common/TonePill.jsx';

const STATUS_STYLES = {
  pending: { tone: 'neutral', icon: 'ellipse-outline' },
  active: { tone: 'running', icon: 'play' },
  paused: { tone: 'idle', icon: 'pause' },
  completed: { tone: 'brand', icon: 'checkmark' },
  cancelled: { tone: 'down', icon: 'close' },
};

export function JobCardStatePill({ status }) {
  const { t } = useTranslation('setup');
  return <TonePill label={t(`jobCards.status.${status}`)} {...STATUS_STYLES[status]} />;
}

/** `showsWorkOrder` is false in a work order's own list, where the step leads the title. */
export function JobCardRow({ jobCard, showsWorkOrder = true }) {
  const { t } = useTranslation('setup');
  const navigation = useNavigation();
  const { machinesById } = usePlantData();
  const progress = t('jobCards.progress', { good: jobCard.qty_good, planned: jobCard.qty_planned });
  const machineCode = machinesById[jobCard.machine_id]?.code ?? t('jobCards.anyMachine');
  const details = `${machineCode} · ${progress}`;

  return (
    <ListRow
      title={`${showsWorkOrder ? jobCard.work_order_number : jobCard.seq} · ${jobCard.operation}`}
      subtitle={showsWorkOrder ? `${jobCard.product}\n${details}` : details}
      trailing={<JobCardStatePill status={jobCard.status} />}
      onPress={() => navigation.navigate(SETUP_ROUTES.jobCardForm, { id: jobCard.id })}
    />
  );
}
