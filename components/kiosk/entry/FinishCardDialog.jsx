import { useTranslation } from 'react-i18next';
import { useKioskTexts } from '../../../hooks/kiosk/useKioskTexts.js';
import { ConfirmDialog } from '../../common/ConfirmDialog.jsx';
import { NoticeBanner } from '../../common/NoticeBanner.jsx';
import { JobCardCount, JobCardProgressBar } from '../JobCardProgress.jsx';
import { UnsubmittedNotice } from './UnsubmittedNotice.jsx';

export function FinishCardDialog({ jobCard, onConfirm, onCancel }) {
  const { t } = useTranslation('kiosk');
  const { describeJobCard } = useKioskTexts();
  const shortfall = jobCard.qty_planned - jobCard.qty_good;

  return (
    <ConfirmDialog
      title={t('finishCard.title', { jobCard: describeJobCard(jobCard) })}
      message={t('finishCard.message')}
      cancelLabel={t('checkOut.keepWorking')}
      confirmLabel={shortfall > 0 ? t('finishCard.confirmShort') : t('finishCard.confirm')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <JobCardCount jobCard={jobCard} />
      <JobCardProgressBar jobCard={jobCard} />
      {shortfall > 0 && (
        <NoticeBanner tone="idle" title={t('finishCard.shortfall', { quantity: shortfall })} />
      )}
      <UnsubmittedNotice />
    </ConfirmDialog>
  );
}
