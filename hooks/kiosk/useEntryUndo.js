import { SECOND_MS, UNDO_WINDOW_MS } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectUndoableEntry, undoLastEntry } from '../../redux/kiosk/index.js';
import { useToast } from '../common/useToast.js';
import { useKioskAction } from './useKioskAction.js';
import { useKioskTime } from './useKioskTime.js';
import { useKioskTexts } from './useKioskTexts.js';

/** Returns `{ remainingSec, undoEntry }` while the last entry can be undone, else null. */
export function useEntryUndo() {
  const { t } = useTranslation('kiosk');
  const runAction = useKioskAction();
  const { showSuccess } = useToast();
  const { describeQuantities } = useKioskTexts();
  const now = useKioskTime(SECOND_MS);
  const entry = useSelector((state) => selectUndoableEntry(state, now));
  if (!entry) return null;

  const ageMs = Math.max(0, now - entry.recorded_at);
  return {
    remainingSec: Math.ceil((UNDO_WINDOW_MS - ageMs) / SECOND_MS),
    async undoEntry() {
      const { outcome } = await runAction(undoLastEntry());
      if (outcome !== 'saved') return;
      showSuccess({ title: t('entry.undone', { quantities: describeQuantities(entry) }) });
    },
  };
}
