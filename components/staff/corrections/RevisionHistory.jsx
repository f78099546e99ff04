import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme.js';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { useJobCardTitle } from '../../../hooks/staff/records/useJobCardTitle.js';
import { useRecentTimeFormatter } from '../../../hooks/staff/records/useRecentTimeFormatter.js';
import { useRecordTexts } from '../../../hooks/staff/records/useRecordTexts.js';
import { listRevisionChanges } from '../../../utils/floor/revisionHistory.js';
import { joinTextParts } from '../../../utils/textParts.js';
import { AppIcon } from '../../common/AppIcon.jsx';
import { AppText } from '../../common/AppText.jsx';
import { RowGroup } from '../../common/RowGroup.jsx';
import { SectionTitle } from '../../common/SectionTitle.jsx';

function useFieldValueText(field, value) {
  const { t } = useTranslation('floor');
  const { formatNumber } = useFormatters();
  const formatRecentTime = useRecentTimeFormatter();
  const { getReasonLabel } = useRecordTexts();
  const jobCardTitle = useJobCardTitle(field === 'job_card_id' ? value : null);

  if (field === 'reason_id') return getReasonLabel(value);
  if (value === null || value.length === 0) return t('history.noValue');
  if (field === 'job_card_id') return jobCardTitle;
  if (field === 'reason_ids') return joinTextParts(value.map(getReasonLabel));
  if (field === 'remarks') return value;
  return field.endsWith('_at') ? formatRecentTime(value) : formatNumber(value);
}

function FieldChange({ field, before, after }) {
  const { t } = useTranslation('floor');
  const texts = {
    label: t(`fields.${field}`),
    before: useFieldValueText(field, before),
    after: useFieldValueText(field, after),
  };
  return (
    <View accessible aria-label={t('history.change', texts)} style={styles.change}>
      <AppText color="textMuted">{texts.label}</AppText>
      <AppText color="textSecondary" style={styles.value}>
        {texts.before}
      </AppText>
      <AppIcon name="arrow-forward" size={14} color="textMuted" />
      <AppText weight="semibold" style={styles.value}>
        {texts.after}
      </AppText>
    </View>
  );
}

function RevisionItem({ revision }) {
  const { t } = useTranslation('floor');
  const { formatDateTime } = useFormatters();
  // An operator's undo stores a code, not words, as its reason.
  const reason = revision.action === 'undo' ? null : revision.edit_reason;
  return (
    <View style={styles.revision}>
      <View>
        <AppText variant="label">{t(`history.actions.${revision.action}`)}</AppText>
        <AppText variant="caption" color="textMuted">
          {joinTextParts([revision.edited_by_name, formatDateTime(revision.edited_at)])}
        </AppText>
      </View>
      {revision.changes.map((change) => (
        <FieldChange key={change.field} {...change} />
      ))}
      {reason ? <AppText color="textSecondary">{t('history.reason', { reason })}</AppText> : null}
    </View>
  );
}

/** Who changed `record`, when, why and from which values, newest first. Nothing if nobody did. */
export function RevisionHistory({ record }) {
  const { t } = useTranslation('floor');
  const revisions = listRevisionChanges(record);
  if (revisions.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('history.title')} />
      <RowGroup>
        {revisions.map((revision, index) => (
          <RevisionItem key={revisions.length - index} revision={revision} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  revision: { gap: SPACE.xs + 2, paddingVertical: SPACE.md },
  change: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  value: { flexShrink: 1 },
});
