import { useTranslation } from 'react-i18next';
import { MACHINE_STATUS_STYLES } from '../../constants/machineStatuses.js';
import { TonePill } from './TonePill.jsx';

export function MachineStatusPill({ status, style }) {
  const { t } = useTranslation();
  return (
    <TonePill
      label={t(`machineStatus.${status}`)}
      style={style}
      {...MACHINE_STATUS_STYLES[status]}
    />
  );
}
