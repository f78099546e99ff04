import { encodeEmbedding, FACE_MODEL_ID, SUPERVISING_ROLES } from '@shiftmark/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../common/useServices.js';
import { useToast } from '../common/useToast.js';
import { useCallable } from '../staff/useCallable.js';
import { usePlantData } from '../staff/usePlantData.js';
import { useStaffUser } from '../staff/useStaffUser.js';

/** Refusals of the captures themselves. After any other error the same captures can be sent again. */
const CAPTURE_REFUSAL_KEYS = ['face:errors.differentPeople', 'face:errors.duplicateFace'];

function useFaceDataDeletion(operatorId) {
  const { t } = useTranslation();
  const toast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteFaceData = useCallable('deleteFaceData', {
    onSuccess() {
      setIsConfirming(false);
      toast.showSuccess({
        title: t('face:deletion.doneTitle'),
        message: t('face:deletion.doneMessage'),
      });
    },
  });

  return {
    isConfirming,
    isPending: deleteFaceData.isPending,
    error: deleteFaceData.error,
    start() {
      deleteFaceData.reset();
      setIsConfirming(true);
    },
    cancel: () => setIsConfirming(false),
    confirm: () => deleteFaceData.mutate({ operator_id: operatorId }),
  };
}

/** The enrolment screen's state. `step` is 'overview', 'consent', 'capture' or 'result'. */
export function useFaceEnrolment(operatorId) {
  const { haptics } = useServices();
  const { operatorsById } = usePlantData();
  const { role } = useStaffUser();
  const [chosenStep, setStep] = useState('overview');
  const [hasConsent, setHasConsent] = useState(false);
  const deletion = useFaceDataDeletion(operatorId);
  // gcTime 0 keeps the embeddings out of the mutation cache once the screen is closed.
  const enrolFace = useCallable('enrolFace', {
    gcTime: 0,
    onSuccess: () => haptics.success(),
    onError: () => haptics.error(),
  });

  const operator = operatorsById[operatorId];
  const isEnrolled = Boolean(operator?.enrolled_at);

  function saveCaptures(embeddings) {
    enrolFace.mutate({
      operator_id: operatorId,
      has_consent: hasConsent,
      model_id: FACE_MODEL_ID,
      embeddings: embeddings.map(encodeEmbedding),
    });
    setStep('result');
  }

  function cancel() {
    setHasConsent(false);
    setStep('overview');
  }

  return {
    operator: operator && !operator.archived ? operator : null,
    canEnrol: SUPERVISING_ROLES.includes(role),
    step: chosenStep === 'overview' && !isEnrolled ? 'consent' : chosenStep,
    isEnrolled,
    hasConsent,
    setHasConsent,
    startReenrolment: () => setStep('consent'),
    startCapture: () => setStep('capture'),
    cancel,
    saveCaptures,
    save: {
      status: enrolFace.status,
      error: enrolFace.error,
      canRetry: enrolFace.isError && !CAPTURE_REFUSAL_KEYS.includes(enrolFace.error.details?.key),
      retry: () => enrolFace.mutate(enrolFace.variables),
    },
    deletion,
  };
}
