import { getGoodQuantityLimit } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { useKioskTexts } from '../../../hooks/kiosk/useKioskTexts.js';
import { ConfirmDialog } from '../../common/ConfirmDialog.jsx';
import { ApprovalDialog } from '../approval/ApprovalDialog.jsx';

/** Renders the `question` of `useEntrySubmission`. */
export function EntryQuestion({ submission, jobCard }) {
  const { t } = useTranslation('kiosk');
  const { describeQuantities, describeJobCard } = useKioskTexts();
  const { question, confirmQuantity, approveEntry, cancelQuestion } = submission;

  if (question.type === 'approval') {
    return (
      <ApprovalDialog
        title={t('entry.overPlan.title')}
        message={t('entry.overPlan.message', {
          quantity: question.good,
          jobCard: describeJobCard(jobCard),
          total: jobCard.qty_good + question.good,
          planned: jobCard.qty_planned,
          limit: getGoodQuantityLimit(jobCard),
        })}
        onApprove={approveEntry}
        onCancel={cancelQuestion}
      />
    );
  }
  return (
    <ConfirmDialog
      icon="speedometer-outline"
      tone="idle"
      title={t('entry.implausible.title', { quantities: describeQuantities(question.quantities) })}
      message={t('entry.implausible.message', { seconds: question.idealCycleSec })}
      cancelLabel={t('entry.implausible.cancel')}
      confirmLabel={t('entry.implausible.confirm')}
      onConfirm={confirmQuantity}
      onCancel={cancelQuestion}
    />
  );
}
