import { randomUUID } from 'node:crypto';
import { nativeModules } from '@foyerkey/dev-mobile/testing/fake-notification-modules';
import { UNIT_ID } from '@foyerkey/dev-mobile/testing/fixtures';
import { AndroidImportance } from 'expo-notifications';
import { Platform } from 'react-native';
import { devicePushService } from './device-push-service';

const {
  ExpoNotificationsEmitter: emitter,
  ExpoNotificationsHandlerModule: handlerModule,
  ExpoPushTokenManager: tokenManager,
  ExpoNotificationPermissionsModule: permissionsModule,
  ExpoNotificationChannelManager: channelManager,
} = nativeModules;
const ALERT_DATA = { type: 'unauthorised_entry', unitId: UNIT_ID, eventId: randomUUID() };

/** The gateway request's `data.body`, as NotificationRecords.swift and NotificationSerializer.java pass it on. */
function serializeNotification(body) {
  const content = Platform.select({ ios: { data: body }, android: { dataString: JSON.stringify(body) } });
  return { date: 0, request: { identifier: 'push-1', content, trigger: { type: 'push' } } };
}

function emitToken(devicePushToken) {
  tokenManager.emit('onDevicePushToken', { devicePushToken });
}

beforeEach(() => {
  emitter.clearLastNotificationResponse.mockImplementation(() => emitter.getLastNotificationResponse.mockReset());
  tokenManager.getDevicePushTokenAsync.mockImplementation(async () => {
    emitToken('token-1');
    return 'token-1';
  });
  permissionsModule.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true, canAskAgain: true });
  channelManager.getNotificationChannelAsync.mockResolvedValue(null);
});

it('returns the device token without a prompt, and creates the channels on Android', async () => {
  expect(await devicePushService.register()).toBe('token-1');

  expect(devicePushService.device).toEqual({ platform: Platform.OS, deviceName: "Ada's phone" });
  expect(permissionsModule.requestPermissionsAsync).not.toHaveBeenCalled();
  const channels = channelManager.setNotificationChannelAsync.mock.calls.map(([id, { importance }]) => [
    id,
    importance,
  ]);
  expect(Object.fromEntries(channels)).toEqual(
    Platform.select({ ios: {}, android: { alerts: AndroidImportance.HIGH, requests: AndroidImportance.DEFAULT } }),
  );
});

it('rejects when the build has no push credentials', async () => {
  tokenManager.getDevicePushTokenAsync.mockRejectedValue(new Error('E_REGISTRATION_FAILED'));

  await expect(devicePushService.register()).rejects.toThrow('E_REGISTRATION_FAILED');
});

it('reports a changed token, but not the event that register emits', async () => {
  const handler = jest.fn();
  const unsubscribe = devicePushService.onTokenChange(handler);
  await devicePushService.register();
  await devicePushService.register();
  expect(handler).not.toHaveBeenCalled();

  emitToken('token-2');
  emitToken('token-2');
  unsubscribe();
  emitToken('token-3');
  expect(handler).toHaveBeenCalledTimes(1);
});

it("passes on a foreground push's data, and ignores data that fails the schema", () => {
  const handler = jest.fn();
  const unsubscribe = devicePushService.onReceive(handler);
  for (const body of [ALERT_DATA, undefined, { ...ALERT_DATA, type: 'unknown' }, { ...ALERT_DATA, eventId: '../me' }])
    emitter.emit('onDidReceiveNotification', serializeNotification(body));
  unsubscribe();
  emitter.emit('onDidReceiveNotification', serializeNotification(ALERT_DATA));

  expect(handler.mock.calls).toEqual([[ALERT_DATA]]);
});

it.each([
  ['unauthorised_entry', false],
  ['door_open_timeout', false],
  ['unit_offline', false],
  ['member_request', true],
  ['tag_review', true],
  ['test_alert', true],
])('lets the system present a foreground %s push: %s', async (type, isShown) => {
  const unsubscribe = devicePushService.onReceive(jest.fn());
  handlerModule.emit('onHandleNotification', {
    id: 'push-1',
    notification: serializeNotification({ ...ALERT_DATA, type }),
  });
  await jest.advanceTimersByTimeAsync(0);
  unsubscribe();

  expect(handlerModule.handleNotificationAsync.mock.calls).toMatchObject([
    ['push-1', { shouldShowBanner: isShown, shouldShowList: isShown, shouldPlaySound: true }],
  ]);
});

it('passes on a tap while the app is running', () => {
  const handler = jest.fn();
  const unsubscribe = devicePushService.onOpen(handler);
  emitter.emit('onDidReceiveNotificationResponse', { notification: serializeNotification(ALERT_DATA) });
  unsubscribe();

  expect(handler.mock.calls).toEqual([[ALERT_DATA]]);
});

it('passes on the tap that launched the app to the first subscriber only', () => {
  emitter.getLastNotificationResponse.mockReturnValue({ notification: serializeNotification(ALERT_DATA) });
  const handler = jest.fn();
  devicePushService.onOpen(handler)();
  devicePushService.onOpen(handler)();

  expect(handler.mock.calls).toEqual([[ALERT_DATA]]);
});

it.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['requestable', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['requestable', { status: 'denied', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
  ['denied', { status: 'denied', granted: true, canAskAgain: true }],
])('returns %s for the native permission %j', async (expectedPermission, nativePermission) => {
  permissionsModule.getPermissionsAsync.mockResolvedValue(nativePermission);

  expect(await devicePushService.getPermission()).toBe(expectedPermission);
  expect(permissionsModule.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(await devicePushService.requestPermission()).toBe(expectedPermission);
  expect(permissionsModule.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('returns denied on Android when the alerts channel is blocked', async () => {
  channelManager.getNotificationChannelAsync.mockResolvedValue({ importance: AndroidImportance.NONE });

  expect(await devicePushService.getPermission()).toBe(Platform.select({ ios: 'granted', android: 'denied' }));
});
