import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectOpenDowntime, selectReasonsById } from '../../redux/kiosk/index.js';

/** Returns the machine's open `downtime` (or null) and the label of its reason. */
export function useOpenDowntime() {
  const { t } = useTranslation('kiosk');
  const downtime = useSelector(selectOpenDowntime);
  const reason = useSelector(selectReasonsById)[downtime?.reason_id];
  return { downtime, reasonLabel: reason?.label ?? t('downtime.unexplained') };
}
