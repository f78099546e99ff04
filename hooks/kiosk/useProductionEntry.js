import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { KIOSK_ROUTES } from '../../navigation/routes/kioskRoutes.js';
import {
  finishJobCard,
  pauseJobCard,
  selectActiveJobCard,
  selectJobCard,
} from '../../redux/kiosk/index.js';
import { useMessageText } from '../common/useMessageText.js';
import { useToast } from '../common/useToast.js';
import { useEntryForm } from './useEntryForm.js';
import { useEntrySubmission } from './useEntrySubmission.js';
import { useJobCardNotice } from './useJobCardNotice.js';
import { useKioskAction } from './useKioskAction.js';
import { useKioskTexts } from './useKioskTexts.js';
import { useSessionNotice } from './useSessionNotice.js';

/** Everything that the Production Entry screen shows. `jobCard` is null once it left the cache. */
export function useProductionEntry() {
  const { t } = useTranslation('kiosk');
  const navigation = useNavigation();
  const { params } = useRoute();
  const runAction = useKioskAction();
  const getMessageText = useMessageText();
  const { showSuccess } = useToast();
  const { describeJobCard, describeProgress } = useKioskTexts();
  const jobCard = useSelector((state) => selectJobCard(state, params.jobCardId)) ?? null;
  const isActive = useSelector((state) => selectActiveJobCard(state)?.id === params.jobCardId);
  const [isConfirmingFinish, setIsConfirmingFinish] = useState(false);

  const showJobCards = () => navigation.popTo(KIOSK_ROUTES.jobCards);

  function leaveJobCard() {
    // A session that still holds a closed card would show the machine as running.
    if (!isActive) runAction(pauseJobCard());
    showJobCards();
  }

  const form = useEntryForm();
  const submission = useEntrySubmission({ jobCard, onSaved: () => form.selectField('good') });
  const jobCardNotice = useJobCardNotice({ jobCard, isActive, params, leaveJobCard });
  const sessionNotice = useSessionNotice();

  function getBlockedReason() {
    if (!isActive) return t('entry.cardClosed');
    return form.problem && getMessageText(form.problem);
  }

  async function finishCard() {
    setIsConfirmingFinish(false);
    const { outcome } = await runAction(finishJobCard());
    if (outcome !== 'saved') return;
    showJobCards();
    showSuccess({
      title: t('finishCard.done', { jobCard: describeJobCard(jobCard) }),
      message: describeProgress(jobCard),
    });
  }

  return {
    jobCard,
    isActive,
    form,
    submission,
    notice: jobCardNotice ?? sessionNotice,
    blockedReason: getBlockedReason(),
    leaveJobCard,
    isConfirmingFinish: isConfirmingFinish && isActive,
    setIsConfirmingFinish,
    finishCard,
  };
}
