import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CAMERA_TIMEOUT_MS, captureEmbedding } from '../../services/face/captureEmbedding.js';
import { useServices } from '../common/useServices.js';
import { useCameraPermission } from './useCameraPermission.js';

const PROBLEM_ICONS = {
  permission_undetermined: 'camera-outline',
  permission_denied: 'lock-closed-outline',
  permission_blocked: 'lock-closed-outline',
  camera_failed: 'videocam-off-outline',
  model_failed: 'warning-outline',
};

function getCaptureStatus({ permission, failure, frameSource }) {
  if (permission !== null && permission !== 'granted') return `permission_${permission}`;
  return failure ?? (frameSource ? 'ready' : 'starting');
}

/** Returns the preview's `{ captureFrame }` and its setter. It is null until the preview is ready. */
function useFrameSource({ isPreviewActive, onTimeout }) {
  const [frameSource, setFrameSource] = useState(null);
  const reportTimeout = useEffectEvent(onTimeout);
  if (!isPreviewActive && frameSource) setFrameSource(null);

  useEffect(() => {
    if (!isPreviewActive || frameSource) return undefined;
    const timer = setTimeout(() => reportTimeout(), CAMERA_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isPreviewActive, frameSource]);

  return [frameSource, setFrameSource];
}

/**
 * Runs the camera for a `FaceViewfinder`. Each time `isCapturing` turns true, it takes frames until
 * one passes the quality checks and calls `onEmbedding` once. Meanwhile `hint` says what was wrong.
 * `problem` is what to show when the camera or the models cannot be used, and otherwise null.
 */
export function useFaceCapture({ isCapturing, onEmbedding }) {
  const { t } = useTranslation();
  const { faceEngine, openSettings } = useServices();
  const { permission, requestPermission, isForeground } = useCameraPermission();
  const [failure, setFailure] = useState(null);
  const [hint, setHint] = useState(null);
  const [needsFillLight, setNeedsFillLight] = useState(false);

  const isPreviewActive = permission === 'granted' && isForeground && !failure;
  const failCamera = () => setFailure('camera_failed');
  const [frameSource, setFrameSource] = useFrameSource({ isPreviewActive, onTimeout: failCamera });
  const deliverEmbedding = useEffectEvent(onEmbedding);

  useEffect(() => {
    if (!failure) faceEngine.load().catch(() => setFailure('model_failed'));
  }, [faceEngine, failure]);

  useEffect(() => {
    if (!isCapturing || !frameSource) return undefined;
    const controller = new AbortController();

    function onHint(nextHint) {
      setHint(nextHint);
      if (nextHint === 'too_dark') setNeedsFillLight(true);
    }

    captureEmbedding({ ...frameSource, faceEngine, onHint, signal: controller.signal }).then(
      (result) => {
        if (!result) return;
        setHint(null);
        if (result.failure) setFailure(result.failure);
        else deliverEmbedding(result.embedding);
      },
    );
    return () => {
      controller.abort();
      setHint(null);
    };
  }, [isCapturing, frameSource, faceEngine]);

  const status = getCaptureStatus({ permission, failure, frameSource });
  const retry = () => setFailure(null);
  const actions = {
    permission_undetermined: requestPermission,
    permission_denied: requestPermission,
    permission_blocked: () => openSettings(),
    camera_failed: retry,
    model_failed: retry,
  };
  const problem = actions[status]
    ? {
        icon: PROBLEM_ICONS[status],
        title: t(`face:problems.${status}.title`),
        message: t(`face:problems.${status}.message`),
        actionLabel: t(`face:problems.${status}.action`),
        onAction: actions[status],
      }
    : null;

  return {
    status,
    hint,
    problem,
    needsFillLight,
    previewProps: isPreviewActive ? { onReady: setFrameSource, onError: failCamera } : null,
  };
}
