import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { useTheme } from '../../../hooks/common/useTheme.js';
import { useJobCardTitle } from '../../../hooks/staff/records/useJobCardTitle.js';
import { useRecordTexts } from '../../../hooks/staff/records/useRecordTexts.js';
import { getOriginalQuantities } from '../../../utils/floor/revisionHistory.js';
import { joinTextParts, TEXT_PART_SEPARATOR } from '../../../utils/textParts.js';
import { resolveColor } from '../../common/AppText.jsx';
import { QUANTITY_COLORS } from './QuantityFigures.jsx';
import { RecordRow } from './RecordRow.jsx';

/** Returns why an entry was voided, what it said before an edit, or else its defect reasons. */
function useEntryNote(entry) {
  const { t } = useTranslation('floor');
  const { getReasonLabel } = useRecordTexts();
  if (entry.status === 'voided') {
    return entry.edit_reason === 'operator_undo' ? t('history.actions.undo') : entry.edit_reason;
  }
  const originalTexts = Object.entries(getOriginalQuantities(entry)).map(([field, quantity]) =>
    t(`quantities.${field}`, { quantity }),
  );
  if (originalTexts.length > 0) return t('entry.was', { quantities: joinTextParts(originalTexts) });
  return joinTextParts(entry.reason_ids.map(getReasonLabel));
}

export function EntryRow({ record: entry }) {
  const theme = useTheme();
  const { formatTime } = useFormatters();
  const texts = useRecordTexts();
  const jobCardTitle = useJobCardTitle(entry.job_card_id);
  const note = useEntryNote(entry);

  return (
    <RecordRow
      collection="productionEntries"
      record={entry}
      icon="cube-outline"
      title={texts.getQuantitiesText(entry)}
      titleContent={texts.listQuantityTexts(entry).map(({ field, text }, index) => (
        <Fragment key={field}>
          {index > 0 && TEXT_PART_SEPARATOR}
          <Text style={{ color: resolveColor(theme, QUANTITY_COLORS[field]) }}>{text}</Text>
        </Fragment>
      ))}
      lines={[texts.getContextText(entry), joinTextParts([jobCardTitle, note])]}
      time={formatTime(entry.recorded_at)}
    />
  );
}
