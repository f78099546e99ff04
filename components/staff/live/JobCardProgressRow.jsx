import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme.js';
import { useOpenRecord } from '../../../hooks/staff/records/useOpenRecord.js';
import { useRecentTimeFormatter } from '../../../hooks/staff/records/useRecentTimeFormatter.js';
import { useRecordTexts } from '../../../hooks/staff/records/useRecordTexts.js';
import { getJobCardTitle, joinSpokenParts, joinTextParts } from '../../../utils/textParts.js';
import { AppText } from '../../common/AppText.jsx';
import { ProgressBar } from '../../common/ProgressBar.jsx';
import { TouchSurface } from '../../common/TouchSurface.jsx';

/** A card's progress, with the open `sessions` that hold it or the time that it was finished. */
export function JobCardProgressRow({ jobCard, sessions }) {
  const { t } = useTranslation('floor');
  const { getMachineCode, getOperatorName } = useRecordTexts();
  const formatRecentTime = useRecentTimeFormatter();
  const openRecord = useOpenRecord();
  const isFinished = jobCard.status === 'completed';
  const title = getJobCardTitle(jobCard);
  const progressText = t('progress', { done: jobCard.qty_good, planned: jobCard.qty_planned });
  const detail = isFinished
    ? t('jobCards.finishedAt', { time: formatRecentTime(jobCard.completed_at) })
    : joinTextParts(
        sessions.flatMap((session) => [
          getMachineCode(session.machine_id),
          getOperatorName(session.operator_id),
        ]),
      );

  return (
    <TouchSurface
      label={joinSpokenParts([title, jobCard.product, progressText, detail])}
      onPress={() => openRecord('jobCards', jobCard.id)}
      style={styles.row}
    >
      <View>
        <AppText variant="label" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {jobCard.product}
        </AppText>
      </View>
      <ProgressBar
        ratio={jobCard.qty_good / jobCard.qty_planned}
        tone={isFinished ? 'running' : 'brand'}
      />
      <View style={styles.footer}>
        <AppText variant="caption" color="textSecondary" numberOfLines={2} style={styles.detail}>
          {detail}
        </AppText>
        <AppText variant="caption" weight="semibold">
          {progressText}
        </AppText>
      </View>
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.sm, paddingVertical: SPACE.md },
  footer: { flexDirection: 'row', gap: SPACE.md },
  detail: { flex: 1 },
});
