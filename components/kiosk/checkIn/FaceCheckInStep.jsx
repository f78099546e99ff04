import { useTranslation } from 'react-i18next';
import { getFirstName } from '../../../utils/personNames.js';
import { AppButton } from '../../common/AppButton.jsx';
import { InitialsAvatar } from '../../common/InitialsAvatar.jsx';
import { CallSupervisorButton } from '../CallSupervisorButton.jsx';
import { AttemptMeter } from './AttemptMeter.jsx';
import { CheckInPanel } from './CheckInPanel.jsx';

/** Renders the panel for `checkIn.step`. `checkIn` is the result of `useFaceCheckIn`. */
export function FaceCheckInStep({ checkIn, onSupervisorCheckIn, onCancel }) {
  const { t } = useTranslation('kiosk');
  const { step, capture, credentials, operator, failureCount } = checkIn;

  const getTexts = (key) => ({ title: t(`${key}.title`), message: t(`${key}.message`) });
  const renderRetryButton = (onPress) => (
    <AppButton large icon="refresh-outline" label={t('common:actions.retry')} onPress={onPress} />
  );
  const cancelButton = (
    <AppButton variant="secondary" label={t('common:actions.cancel')} onPress={onCancel} />
  );
  const exitButtons = (
    <>
      <AppButton
        variant="secondary"
        icon="key-outline"
        label={t('supervisorCheckIn.title')}
        onPress={onSupervisorCheckIn}
      />
      {cancelButton}
    </>
  );

  switch (step) {
    case 'matched':
      return (
        <CheckInPanel
          leading={<InitialsAvatar name={operator.full_name} size={112} />}
          title={operator.full_name}
          message={t('checkIn.welcome', { name: getFirstName(operator) })}
        >
          <AppButton
            large
            variant="secondary"
            icon="close"
            label={t('checkIn.notMe')}
            onPress={checkIn.rejectAttempt}
          />
        </CheckInPanel>
      );
    case 'notRecognised':
      return (
        <CheckInPanel
          icon="person-remove-outline"
          tone="idle"
          detail={<AttemptMeter failureCount={failureCount} />}
          {...getTexts('checkIn.notRecognised')}
        >
          {renderRetryButton(checkIn.retryCapture)}
          {cancelButton}
        </CheckInPanel>
      );
    case 'attemptsExhausted':
    case 'nobodyEnrolled':
      return (
        <CheckInPanel icon="people-outline" tone="down" {...getTexts(`checkIn.${step}`)}>
          <CallSupervisorButton large variant="primary" cause="not_recognised" />
          {exitButtons}
        </CheckInPanel>
      );
    case 'captureProblem': {
      // The viewfinder shows the problem's icon.
      const { title, message, actionLabel, onAction } = capture.problem;
      return (
        <CheckInPanel title={title} message={message}>
          <AppButton large label={actionLabel} onPress={() => onAction()} />
          <CallSupervisorButton />
          {exitButtons}
        </CheckInPanel>
      );
    }
    case 'facesUnavailable':
      return (
        <CheckInPanel
          icon="cloud-offline-outline"
          tone="idle"
          {...getTexts(
            credentials.status === 'expired' ? 'checkIn.facesExpired' : 'checkIn.facesUnavailable',
          )}
        >
          {renderRetryButton(() => credentials.refresh())}
          {cancelButton}
        </CheckInPanel>
      );
    case 'loadingFaces':
      return (
        <CheckInPanel icon="cloud-download-outline" tone="brand" {...getTexts('checkIn.loading')}>
          {cancelButton}
        </CheckInPanel>
      );
    default:
      return (
        <CheckInPanel
          icon="scan-outline"
          tone={capture.hint ? 'idle' : 'brand'}
          {...getTexts(`face:hints.${capture.hint ?? 'none'}`)}
        >
          {exitButtons}
        </CheckInPanel>
      );
  }
}
