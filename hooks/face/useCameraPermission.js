import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../common/useServices.js';

/**
 * Returns the camera's permission state, which is null until read. It is read again on each return
 * to the foreground, since the user may have changed it in the device's settings.
 */
export function useCameraPermission() {
  const { camera, appState } = useServices();
  const [permission, setPermission] = useState(null);
  const [isForeground, setIsForeground] = useState(true);

  const applyPermission = useCallback(
    (permissionPromise) => permissionPromise.then(setPermission, () => setPermission('denied')),
    [],
  );

  useEffect(() => {
    applyPermission(camera.getPermission());
    return appState.subscribe((isActive) => {
      setIsForeground(isActive);
      if (isActive) applyPermission(camera.getPermission());
    });
  }, [camera, appState, applyPermission]);

  const requestPermission = () => applyPermission(camera.requestPermission());
  return { permission, requestPermission, isForeground };
}
