import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme.js';
import { useCorrectionActions } from '../../../hooks/staff/corrections/useCorrectionActions.js';
import { useLastSeenText } from '../../../hooks/staff/live/useLastSeenText.js';
import { useOpenRecord } from '../../../hooks/staff/records/useOpenRecord.js';
import { useRecordTexts } from '../../../hooks/staff/records/useRecordTexts.js';
import { getJobCardTitle } from '../../../utils/textParts.js';
import { AppButton } from '../../common/AppButton.jsx';
import { AppText } from '../../common/AppText.jsx';
import { Card } from '../../common/Card.jsx';
import { InitialsAvatar } from '../../common/InitialsAvatar.jsx';
import { ListRow } from '../../common/ListRow.jsx';
import { MachineStatusPill } from '../../common/MachineStatusPill.jsx';
import { ProgressBar } from '../../common/ProgressBar.jsx';
import { ElapsedTimer } from '../records/ElapsedTimer.jsx';

const QUICK_CORRECTIONS = ['explainDowntime', 'endDowntime'];

function StatusLine({ summary: { status, statusSince, downtime } }) {
  const { getReasonLabel } = useRecordTexts();
  const isOffline = status === 'offline';
  const lastSeenText = useLastSeenText(isOffline ? statusSince : null);

  return (
    <View style={styles.row}>
      <View style={styles.status}>
        <MachineStatusPill status={status} />
        <AppText variant="label" style={styles.statusText}>
          {isOffline ? lastSeenText : downtime && getReasonLabel(downtime.reason_id)}
        </AppText>
      </View>
      {!isOffline && statusSince !== null && <ElapsedTimer startAt={statusSince} />}
    </View>
  );
}

function OperatorLine({ summary: { session, jobCard } }) {
  const { t } = useTranslation('floor');
  const { getOperatorName } = useRecordTexts();
  const openRecord = useOpenRecord();
  if (!session) {
    return <ListRow icon="person-outline" title={t('noOperator')} subtitle={t('noActiveCard')} />;
  }

  const name = getOperatorName(session.operator_id);
  const cardText = jobCard ? getJobCardTitle(jobCard) : t('noActiveCard');
  return (
    <ListRow
      leading={<InitialsAvatar name={name} />}
      title={name}
      subtitle={cardText}
      onPress={() => openRecord('checkSessions', session.id)}
    />
  );
}

function ProgressLine({ jobCard }) {
  const { t } = useTranslation('floor');
  return (
    <View style={[styles.row, styles.spacedItem]}>
      <ProgressBar ratio={jobCard.qty_good / jobCard.qty_planned} style={styles.fill} />
      <AppText variant="caption" weight="semibold">
        {t('progress', { done: jobCard.qty_good, planned: jobCard.qty_planned })}
      </AppText>
    </View>
  );
}

/** What the machine is doing now. An open stop can be explained or ended from here. */
export function MachineStatusCard({ summary }) {
  const { jobCard, downtime } = summary;
  const actions = useCorrectionActions('downtimeEvents', downtime).filter(({ name }) =>
    QUICK_CORRECTIONS.includes(name),
  );

  return (
    <Card style={styles.card}>
      <StatusLine summary={summary} />
      <OperatorLine summary={summary} />
      {jobCard && <ProgressLine jobCard={jobCard} />}
      {actions.length > 0 && (
        <View style={[styles.buttons, styles.spacedItem]}>
          {actions.map(({ name, label, open }) => (
            <AppButton
              key={name}
              label={label}
              variant={name === 'explainDowntime' && !downtime.reason_id ? 'primary' : 'secondary'}
              onPress={open}
              style={styles.button}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  fill: { flex: 1 },
  status: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
    rowGap: SPACE.xs,
  },
  statusText: { flexShrink: 1 },
  spacedItem: { marginBottom: SPACE.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  button: { minWidth: '47%', flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.sm },
});
