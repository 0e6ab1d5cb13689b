import { noop } from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';

/** Ignores a failure, since every haptic accompanies a visible change. */
export function playHaptic(type: keyof typeof Haptics.NotificationFeedbackType | 'Selection'): void {
  const playback =
    type === 'Selection' ? Haptics.selectionAsync() : Haptics.notificationAsync(Haptics.NotificationFeedbackType[type]);
  playback.catch(noop);
}
