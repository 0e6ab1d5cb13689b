// Replaces the native half of expo-notifications, so that its JavaScript runs unchanged. Import it first.
import { NativeModule } from 'expo';

function createNativeModule<Methods extends object>(methods: Methods) {
  return Object.assign(new NativeModule(), { __expo_module_name__: 'FakeModule' }, methods);
}

export const nativeModules = {
  ExpoNotificationsEmitter: createNativeModule({
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
  }),
  ExpoNotificationsHandlerModule: createNativeModule({ handleNotificationAsync: jest.fn() }),
  ExpoPushTokenManager: createNativeModule({ getDevicePushTokenAsync: jest.fn() }),
  ExpoNotificationPermissionsModule: { getPermissionsAsync: jest.fn(), requestPermissionsAsync: jest.fn() },
  ExpoNotificationChannelManager: { setNotificationChannelAsync: jest.fn(), getNotificationChannelAsync: jest.fn() },
  ExpoNotificationChannelGroupManager: {},
  ExpoTopicSubscriptionModule: {},
  ExpoDevice: { deviceName: "Ada's phone" },
};

// jest-expo poses as Expo Go, where Android has no pushes.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const expoModulesCore = jest.requireMock('expo-modules-core');
const { requireNativeModule } = expoModulesCore;
expoModulesCore.requireNativeModule = (name) =>
  name in nativeModules ? nativeModules[name] : requireNativeModule(name);
