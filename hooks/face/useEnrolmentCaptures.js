import { ENROLMENT_CAPTURE_COUNT } from '@shiftmark/domain';
import { useEffect, useState } from 'react';
import { useServices } from '../common/useServices.js';
import { useFaceCapture } from './useFaceCapture.js';

/** The time to read the next instruction and follow it. */
const POSE_DELAY_MS = 1200;

/** Takes an enrolment's captures one after another, then calls `onComplete(embeddings)`. */
export function useEnrolmentCaptures({ onComplete }) {
  const { haptics } = useServices();
  const [embeddings, setEmbeddings] = useState([]);
  const [isPosing, setIsPosing] = useState(true);
  const [facing, setFacing] = useState('front');

  function addEmbedding(embedding) {
    const nextEmbeddings = [...embeddings, embedding];
    haptics.tap();
    if (nextEmbeddings.length === ENROLMENT_CAPTURE_COUNT) return onComplete(nextEmbeddings);
    setEmbeddings(nextEmbeddings);
    setIsPosing(true);
  }

  const capture = useFaceCapture({ isCapturing: !isPosing, onEmbedding: addEmbedding });
  const isAwaitingPose = isPosing && capture.status === 'ready';

  useEffect(() => {
    if (!isAwaitingPose) return undefined;
    const timer = setTimeout(() => setIsPosing(false), POSE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isAwaitingPose]);

  return {
    capture,
    capturedCount: embeddings.length,
    hasJustCaptured: isPosing && embeddings.length > 0,
    facing,
    switchCamera: () => setFacing(facing === 'front' ? 'back' : 'front'),
  };
}
