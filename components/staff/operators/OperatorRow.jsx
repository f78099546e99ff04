import { addDaysToDate, toLocalDate } from '@shiftmark/domain';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TimezoneContext, useFormatters } from '../../../hooks/common/useFormatters.js';
import { useServices } from '../../../hooks/common/useServices.js';
import { useRecordTexts } from '../../../hooks/staff/records/useRecordTexts.js';
import { joinSpokenParts } from '../../../utils/textParts.js';
import { InitialsAvatar } from '../../common/InitialsAvatar.jsx';
import { ListRow } from '../../common/ListRow.jsx';
import { TonePill } from '../../common/TonePill.jsx';

function useAvailabilityText(operator, session) {
  const { t } = useTranslation('floor');
  const { clock } = useServices();
  const timezone = useContext(TimezoneContext);
  const { formatDate } = useFormatters();
  const { getTimeRangeText } = useRecordTexts();

  if (session) return getTimeRangeText(session.check_in_at, null);
  if (!operator.last_check_in_at) return t('operators.badge', { badge: operator.badge_no });
  const today = toLocalDate(clock.now(), timezone);
  const date = toLocalDate(operator.last_check_in_at, timezone);
  if (date === today) return t('operators.lastShiftToday');
  if (date === addDaysToDate(today, -1)) return t('operators.lastShiftYesterday');
  return t('operators.lastShiftOn', { date: formatDate(date) });
}

function useOperatorPill(operator, session) {
  const { t } = useTranslation('floor');
  const { getMachineCode } = useRecordTexts();
  if (session) return { tone: 'running', label: getMachineCode(session.machine_id) };
  if (!operator.active) return { tone: 'neutral', label: t('operators.inactive') };
  return operator.enrolled_at ? null : { tone: 'idle', label: t('operators.notEnrolled') };
}

/** An operator and where they are. `session` is their open session, if any. */
export function OperatorRow({ operator, session, onPress }) {
  const availability = useAvailabilityText(operator, session);
  const pill = useOperatorPill(operator, session);
  return (
    <ListRow
      label={joinSpokenParts([operator.full_name, pill?.label, availability])}
      leading={<InitialsAvatar name={operator.full_name} />}
      title={operator.full_name}
      subtitle={availability}
      trailing={pill ? <TonePill {...pill} style={styles.pill} /> : undefined}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ pill: { maxWidth: '45%' } });
