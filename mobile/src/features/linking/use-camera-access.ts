import { focusManager } from '@tanstack/react-query';
import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import { prepareScanner } from './prepare-scanner';

type CameraAccess = 'checking' | 'granted' | 'denied' | 'unavailable';

/** Asks for the camera once, and checks again whenever the user returns, as they do from the system's settings. */
export function useCameraAccess(): CameraAccess {
  const [access, setAccess] = useState<CameraAccess>('checking');

  useEffect(() => {
    function applyPermission(permission: Promise<{ granted: boolean }>): void {
      Promise.all([permission, prepareScanner()]).then(
        ([{ granted }]) => setAccess(granted ? 'granted' : 'denied'),
        () => setAccess('unavailable'),
      );
    }
    applyPermission(Camera.requestCameraPermissionsAsync());
    return focusManager.subscribe((isFocused) => {
      if (isFocused) applyPermission(Camera.getCameraPermissionsAsync());
    });
  }, []);

  return access;
}
