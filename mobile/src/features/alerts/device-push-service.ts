import { pushDataSchema } from '@foyerkey/protocol';
import * as Notifications from 'expo-notifications';
import type { PushHandler, PushService } from './push-service';

function forwardNotification({ request }: Notifications.Notification, handler: PushHandler): void {
  const { data } = pushDataSchema.safeParse(request.content.data);
  if (data) handler(data);
}

export const devicePushService: PushService = {
  async register(): Promise<string> {
    return (await Notifications.getDevicePushTokenAsync()).data;
  },
  onReceive(handler: PushHandler): () => void {
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      forwardNotification(notification, handler),
    );
    return () => subscription.remove();
  },
  onOpen(handler: PushHandler): () => void {
    const subscription = Notifications.addNotificationResponseReceivedListener(({ notification }) =>
      forwardNotification(notification, handler),
    );
    return () => subscription.remove();
  },
};
