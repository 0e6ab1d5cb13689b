import {
  ANDROID_CHANNEL_IDS,
  isAlertType,
  MAX_DEVICE_TEXT_LENGTH,
  type PushData,
  pushDataSchema,
} from '@foyerkey/protocol';
import * as Device from 'expo-device';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushHandler, PushPermission, PushService, Unsubscribe } from './push-service';

const IS_ANDROID = Platform.OS === 'android';

let currentToken: string | undefined;

function parsePushData({ request }: Notifications.Notification): PushData | undefined {
  return pushDataSchema.safeParse(request.content.data).data;
}

/** The app shows an alert itself, so the system adds only its sound. Android would pop up a listed one too. */
async function getForegroundBehavior(
  notification: Notifications.Notification,
): Promise<Notifications.NotificationBehavior> {
  const isShown = !isAlertType(parsePushData(notification)?.type ?? '');
  return { shouldShowBanner: isShown, shouldShowList: isShown, shouldPlaySound: true, shouldSetBadge: false };
}

/** Android keeps the user's changes to a channel that exists. */
async function createAndroidChannels(): Promise<void> {
  if (!IS_ANDROID) return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_IDS.alerts, {
    name: 'Door alerts',
    description: 'Unauthorised entry, a door left open, and a unit that went offline.',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_IDS.requests, {
    name: 'Requests and tags',
    description: 'For the administrator: requests to join, and tags to review.',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function isAlertChannelBlocked(): Promise<boolean> {
  const channel = IS_ANDROID ? await Notifications.getNotificationChannelAsync(ANDROID_CHANNEL_IDS.alerts) : null;
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermission(): Promise<PushPermission> {
  // Android 13 reports `status: denied` before its first prompt, and `granted: true` while notifications are off.
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status !== 'granted') return canAskAgain && !granted ? 'requestable' : 'denied';
  return (await isAlertChannelBlocked()) ? 'denied' : 'granted';
}

export const devicePushService: PushService = {
  device: { platform: IS_ANDROID ? 'android' : 'ios', deviceName: Device.deviceName?.slice(0, MAX_DEVICE_TEXT_LENGTH) },
  getPermission,

  async register(): Promise<string> {
    await createAndroidChannels();
    const { data: token } = await Notifications.getDevicePushTokenAsync();
    currentToken = token;
    return token;
  },

  async requestPermission(): Promise<PushPermission> {
    await createAndroidChannels();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    return getPermission();
  },

  onReceive(handler: PushHandler): Unsubscribe {
    Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      const data = parsePushData(notification);
      if (data) handler(data);
    });
    return () => subscription.remove();
  },

  onOpen(handler: PushHandler): Unsubscribe {
    function consumeResponse({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const data = parsePushData(notification);
      if (data) handler(data);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(consumeResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) consumeResponse(launchResponse);
    return () => subscription.remove();
  },

  onTokenChange(handler: () => void): Unsubscribe {
    // Both platforms also emit this event for every `register`, so an unfiltered handler would loop.
    const subscription = Notifications.addPushTokenListener(({ data: token }) => {
      const hasChanged = currentToken !== undefined && currentToken !== token;
      currentToken = token;
      if (hasChanged) handler();
    });
    return () => subscription.remove();
  },
};
