import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme.js';
import { useCorrectionActions } from '../../../hooks/staff/corrections/useCorrectionActions.js';
import { useOpenRecord } from '../../../hooks/staff/records/useOpenRecord.js';
import { isRecordEdited } from '../../../utils/floor/revisionHistory.js';
import { joinSpokenParts } from '../../../utils/textParts.js';
import { AppText } from '../../common/AppText.jsx';
import { IconChip } from '../../common/IconChip.jsx';
import { TonePill } from '../../common/TonePill.jsx';
import { TouchSurface } from '../../common/TouchSurface.jsx';
import { CorrectionMenu } from '../corrections/CorrectionMenu.jsx';

function useRecordPill(record) {
  const { t } = useTranslation('floor');
  if (record.status === 'voided') return { label: t('voided'), tone: 'neutral' };
  return isRecordEdited(record) ? { label: t('edited'), tone: 'brand' } : null;
}

/**
 * An entry, downtime or session in a list. A tap opens its detail, and a long press its corrections.
 * `title` is the spoken form of `titleContent`. Under it come the captions in `lines`, then
 * `highlights` of `{ label, value }`.
 */
export function RecordRow({
  collection,
  record,
  icon,
  tone,
  title,
  titleContent = title,
  lines,
  highlights = [],
  time,
}) {
  const openRecord = useOpenRecord();
  const actions = useCorrectionActions(collection, record);
  // The id, not a flag, since the list reuses this row for other records.
  const [menuRecordId, setMenuRecordId] = useState(null);
  const pill = useRecordPill(record);
  const isVoided = record.status === 'voided';

  return (
    <>
      <TouchSurface
        label={joinSpokenParts([
          title,
          pill?.label,
          ...lines,
          ...highlights.map(({ label, value }) => `${label} ${value}`),
          time,
        ])}
        onPress={() => openRecord(collection, record.id)}
        onLongPress={actions.length > 0 ? () => setMenuRecordId(record.id) : undefined}
        style={styles.row}
      >
        <IconChip icon={icon} tone={isVoided ? undefined : tone} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <View style={styles.title}>
              <AppText
                variant="label"
                color={isVoided ? 'textMuted' : 'text'}
                style={isVoided && styles.voided}
              >
                {isVoided ? title : titleContent}
              </AppText>
              {pill && <TonePill {...pill} style={styles.pill} />}
            </View>
            <AppText variant="caption" color="textMuted" tabular>
              {time}
            </AppText>
          </View>
          {lines.map((line) => (
            <AppText key={line} variant="caption" color="textMuted" numberOfLines={2}>
              {line}
            </AppText>
          ))}
          {highlights.map(({ label, value }, index) => (
            <View key={index} style={styles.highlight}>
              <AppText variant="caption" color="textSecondary" style={styles.highlightText}>
                {label}
              </AppText>
              <AppText variant="caption" weight="semibold" style={styles.highlightText}>
                {value}
              </AppText>
            </View>
          ))}
        </View>
      </TouchSurface>
      {menuRecordId === record.id && (
        <CorrectionMenu title={title} actions={actions} onClose={() => setMenuRecordId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
  },
  highlight: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    marginTop: SPACE.xs,
  },
  highlightText: { flexShrink: 1 },
  pill: { paddingVertical: 0, paddingHorizontal: SPACE.sm },
  voided: { textDecorationLine: 'line-through' },
});
