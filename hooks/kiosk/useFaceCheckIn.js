import { SECOND_MS } from '@shiftmark/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectMatchThreshold, selectOperatorsById } from '../../redux/kiosk/index.js';
import { useServices } from '../common/useServices.js';
import { useFaceCapture } from '../face/useFaceCapture.js';
import { useKioskCredentials } from '../face/useKioskCredentials.js';
import { useSessionStart } from './useSessionStart.js';

export const MAX_ATTEMPTS = 3;
const MATCH_DISPLAY_MS = 2 * SECOND_MS;

function getStep({ credentials, capture, match, isRejected, failureCount }) {
  if (match) return 'matched';
  if (isRejected) return failureCount >= MAX_ATTEMPTS ? 'attemptsExhausted' : 'notRecognised';
  if (capture.problem) return 'captureProblem';
  if (credentials.status === 'loading') return 'loadingFaces';
  if (credentials.status !== 'ready') return 'facesUnavailable';
  return credentials.enrolledCount === 0 ? 'nobodyEnrolled' : 'capturing';
}

/**
 * The state machine of a face check-in. The session opens only after the match has been on screen
 * for MATCH_DISPLAY_MS, so "Not me" leaves no record.
 */
export function useFaceCheckIn({ onAbort }) {
  const { haptics } = useServices();
  const credentials = useKioskCredentials();
  const operatorsById = useSelector(selectOperatorsById);
  const matchThreshold = useSelector(selectMatchThreshold);
  const sessionStart = useSessionStart({ onAbort });
  const [match, setMatch] = useState(null);
  const [isRejected, setIsRejected] = useState(false);
  const [failureCount, setFailureCount] = useState(0);

  function rejectAttempt() {
    haptics.warning();
    setMatch(null);
    setIsRejected(true);
    setFailureCount(failureCount + 1);
  }

  function identifyFace(embedding) {
    const identity = credentials.identifyOperator(embedding, { operatorsById, matchThreshold });
    if (identity) {
      haptics.success();
      setMatch(identity);
    } else {
      rejectAttempt();
    }
  }

  const hasTemplates = credentials.status === 'ready' && credentials.enrolledCount > 0;
  const capture = useFaceCapture({
    isCapturing: hasTemplates && !match && !isRejected,
    onEmbedding: identifyFace,
  });

  const acceptMatch = useEffectEvent(() =>
    sessionStart.startSession({ operatorId: match.operator.id, matchScore: match.score }),
  );
  useEffect(() => {
    if (!match) return undefined;
    const timer = setTimeout(() => acceptMatch(), MATCH_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [match]);

  return {
    step: getStep({ credentials, capture, match, isRejected, failureCount }),
    capture,
    credentials,
    operator: match?.operator ?? null,
    failureCount,
    sessionStart,
    rejectAttempt,
    retryCapture: () => setIsRejected(false),
  };
}
