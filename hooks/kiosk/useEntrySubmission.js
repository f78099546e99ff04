import { getIdealCycleSec, isPlausibleQuantity } from '@shiftmark/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import {
  repeatLastEntry,
  selectEntries,
  selectEntryDraft,
  selectKioskTime,
  selectMachine,
  selectOpenSession,
  submitEntryDraft,
} from '../../redux/kiosk/index.js';
import { useServices } from '../common/useServices.js';
import { useToast } from '../common/useToast.js';
import { useKioskAction } from './useKioskAction.js';
import { useKioskTexts } from './useKioskTexts.js';

/** Returns the time since the open session's last entry, or since its check-in. */
function selectUnloggedMs(state, deviceNow) {
  const session = selectOpenSession(state);
  const entryTimes = selectEntries(state)
    .filter((entry) => entry.session_id === session.id)
    .map((entry) => entry.recorded_at);
  return selectKioskTime(state, deviceNow) - Math.max(session.check_in_at, ...entryTimes);
}

/**
 * Saves entries for `jobCard`. `question` is what must be answered first, or null:
 * `{ type: 'implausible', quantities, idealCycleSec }` or `{ type: 'approval', good, createAction }`.
 */
export function useEntrySubmission({ jobCard, onSaved }) {
  const { t } = useTranslation('kiosk');
  const store = useStore();
  const { clock } = useServices();
  const runAction = useKioskAction();
  const { showSuccess } = useToast();
  const { describeQuantities, describeJobCard, describeProgress } = useKioskTexts();
  const [question, setQuestion] = useState(null);

  async function saveEntry({ createAction, good, approver = null }) {
    setQuestion(null);
    const result = await runAction(createAction({ approver }), {
      handledCause: 'approvalRequired',
    });
    if (result.cause === 'approvalRequired') setQuestion({ type: 'approval', createAction, good });
    if (result.outcome !== 'saved') return;
    onSaved();
    showSuccess({
      title: t('entry.saved', { quantities: describeQuantities(result.entry) }),
      message: t('entry.savedTotals', {
        jobCard: describeJobCard(result.jobCard),
        progress: describeProgress(result.jobCard),
      }),
    });
  }

  const saveDraft = ({ good }) => saveEntry({ createAction: submitEntryDraft, good });

  function submitDraft() {
    const state = store.getState();
    const quantities = selectEntryDraft(state);
    const idealCycleSec = getIdealCycleSec({ jobCard, machine: selectMachine(state) });
    const elapsedMs = selectUnloggedMs(state, clock.now());
    if (isPlausibleQuantity({ values: quantities, idealCycleSec, elapsedMs }))
      saveDraft(quantities);
    else setQuestion({ type: 'implausible', quantities, idealCycleSec });
  }

  return {
    question,
    submitDraft,
    repeatEntry: ({ good }) => saveEntry({ createAction: repeatLastEntry, good }),
    confirmQuantity: () => saveDraft(question.quantities),
    approveEntry: (approver) => saveEntry({ ...question, approver }),
    cancelQuestion: () => setQuestion(null),
  };
}
