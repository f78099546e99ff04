import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState.jsx';
import { ScreenLayout } from '../../components/common/ScreenLayout.jsx';
import { useFaceEnrolment } from '../../hooks/face/useFaceEnrolment.js';
import { EnrolmentCapture } from './EnrolmentCapture.jsx';
import { EnrolmentConsent } from './EnrolmentConsent.jsx';
import { EnrolmentOverview } from './EnrolmentOverview.jsx';
import { EnrolmentResult } from './EnrolmentResult.jsx';

const STEP_COMPONENTS = {
  overview: EnrolmentOverview,
  consent: EnrolmentConsent,
  capture: EnrolmentCapture,
  result: EnrolmentResult,
};

export function FaceEnrolmentScreen({ route }) {
  const { t } = useTranslation();
  const enrolment = useFaceEnrolment(route.params.operatorId);

  if (enrolment.operator && enrolment.canEnrol) {
    const Step = STEP_COMPONENTS[enrolment.step];
    return <Step enrolment={enrolment} />;
  }

  const cause = enrolment.canEnrol ? 'operatorMissing' : 'notAllowed';
  return (
    <ScreenLayout title={t('face:enrolment.title')}>
      <EmptyState
        icon={enrolment.canEnrol ? 'person-remove-outline' : 'lock-closed-outline'}
        tone="neutral"
        title={t(`face:enrolment.${cause}.title`)}
        message={t(`face:enrolment.${cause}.message`)}
      />
    </ScreenLayout>
  );
}
