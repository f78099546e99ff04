import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useSupervisorCall } from '../../../hooks/kiosk/useSupervisorCall.js';
import { selectClockStatus } from '../../../redux/kiosk/index.js';
import { NoticeBanner } from '../../common/NoticeBanner.jsx';
import { StorageNotice } from '../sync/StorageNotice.jsx';

export function IdleNotices() {
  const { t } = useTranslation('kiosk');
  const clockStatus = useSelector(selectClockStatus);
  const { isCalled, confirmation } = useSupervisorCall();
  return (
    <>
      <StorageNotice />
      {clockStatus !== 'ok' && (
        <NoticeBanner
          tone="idle"
          icon="time-outline"
          title={t('conditions.wrongClock.title')}
          message={t(`idle.clock.${clockStatus}`)}
        />
      )}
      {isCalled && <NoticeBanner icon="hand-left-outline" {...confirmation} />}
    </>
  );
}
