import { ENROLMENT_CAPTURE_COUNT } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppButton } from '../../components/common/AppButton.jsx';
import { AppText } from '../../components/common/AppText.jsx';
import { IconButton } from '../../components/common/IconButton.jsx';
import { ProgressBar } from '../../components/common/ProgressBar.jsx';
import { ScreenLayout } from '../../components/common/ScreenLayout.jsx';
import { FaceViewfinder } from '../../components/face/FaceViewfinder.jsx';
import { useThemedStyles } from '../../hooks/common/useTheme.js';
import { useEnrolmentCaptures } from '../../hooks/face/useEnrolmentCaptures.js';

const POSES = ['front', 'left', 'right'];

/** The three guided captures. Each is taken by itself once a frame passes the quality checks. */
export function EnrolmentCapture({ enrolment }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { capture, capturedCount, hasJustCaptured, facing, switchCamera } = useEnrolmentCaptures({
    onComplete: enrolment.saveCaptures,
  });
  const { problem, hint } = capture;

  const instructionKey = hint ? `face:hints.${hint}` : `face:capture.poses.${POSES[capturedCount]}`;
  const { title, message } = problem ?? {
    title: t(`${instructionKey}.title`),
    message: t(`${instructionKey}.message`),
  };

  const switchButton = !problem && (
    <IconButton
      icon="camera-reverse-outline"
      label={t('face:capture.switchCamera')}
      onPress={switchCamera}
    />
  );
  const footer = (
    <>
      {problem && <AppButton large label={problem.actionLabel} onPress={problem.onAction} />}
      <AppButton variant="secondary" label={t('actions.cancel')} onPress={enrolment.cancel} />
    </>
  );

  return (
    <ScreenLayout
      title={t('face:enrolment.title')}
      subtitle={enrolment.operator.full_name}
      headerAction={switchButton}
      footer={footer}
    >
      <FaceViewfinder
        capture={capture}
        facing={facing}
        tone={hasJustCaptured ? 'running' : 'brand'}
        style={styles.viewfinder}
      />
      {!problem && (
        <View style={styles.progress}>
          {POSES.map((pose, index) => (
            <ProgressBar
              key={pose}
              tone="running"
              ratio={index < capturedCount ? 1 : 0}
              style={styles.segment}
            />
          ))}
          <AppText variant="caption" color="textSecondary" tabular>
            {t('face:capture.progress', {
              number: capturedCount + 1,
              total: ENROLMENT_CAPTURE_COUNT,
            })}
          </AppText>
        </View>
      )}
      <View aria-live="polite" style={styles.instruction}>
        <AppText role="heading" variant="title" centered>
          {title}
        </AppText>
        <AppText color="textSecondary" centered>
          {message}
        </AppText>
      </View>
    </ScreenLayout>
  );
}

const createStyles = ({ colors, tones, radii, space }) => ({
  viewfinder: {
    flexGrow: 1,
    minHeight: 220,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  progress: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  segment: { width: 36, backgroundColor: tones.neutral.border },
  // The height of a title and two lines, so that the picture holds still when the text changes.
  instruction: { minHeight: 76, gap: space.xs },
});
