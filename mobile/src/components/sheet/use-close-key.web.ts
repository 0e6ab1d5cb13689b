import { useEffect } from 'react';

/** Calls `onClose` when Escape is released, as react-native-web's Modal does. */
export function useCloseKey(onClose: () => void): void {
  useEffect(() => {
    function handleKeyUp({ key }: KeyboardEvent): void {
      if (key === 'Escape') onClose();
    }
    // An open Modal stops the event at the document, before it reaches the window.
    window.addEventListener('keyup', handleKeyUp);
    return () => window.removeEventListener('keyup', handleKeyUp);
  }, [onClose]);
}
