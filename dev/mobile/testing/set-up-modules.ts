// Replaces the native modules that jest-expo leaves out. Runs before any app module loads.
import { FakeWebSocket } from './fake-web-socket';

process.env.EXPO_PUBLIC_SERVER_URL = 'https://foyerkey.example.com';
Object.assign(globalThis, { WebSocket: FakeWebSocket });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').getRandomValues }));
jest.mock('expo-camera', () => ({
  CameraView: require('react-native').View,
  Camera: {
    requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
    getCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  },
}));
