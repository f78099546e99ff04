import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useKioskTexts } from '../../../hooks/kiosk/useKioskTexts.js';
import { selectEntryDraft } from '../../../redux/kiosk/index.js';
import { NoticeBanner } from '../../common/NoticeBanner.jsx';

/** Names the draft's quantities wherever the operator could leave them behind. */
export function UnsubmittedNotice({ message }) {
  const { t } = useTranslation('kiosk');
  const { describeQuantities } = useKioskTexts();
  const quantities = describeQuantities(useSelector(selectEntryDraft));
  if (!quantities) return null;
  return (
    <NoticeBanner
      tone="idle"
      title={t('entry.unsubmitted.title', { quantities })}
      message={message ?? t('entry.unsubmitted.message')}
    />
  );
}
