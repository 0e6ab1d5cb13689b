import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Calls `onClose` in place of the navigation when Android's Back is pressed. */
export function useCloseKey(onClose: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);
}
