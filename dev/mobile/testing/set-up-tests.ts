// Gives each test fake timers and the state of a fresh install.
import { queryClient } from '@foyerkey/mobile/src/api/query-client';
import { serverOffsetStore } from '@foyerkey/mobile/src/api/server-time';
import { endSession, startSession } from '@foyerkey/mobile/src/api/session-store';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { cleanupAsync } from '@testing-library/react-native';
import { fakeApi } from './fake-api';
import { FakeWebSocket } from './fake-web-socket';
import { createUser } from './fixtures';

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  fakeApi.reset();
  FakeWebSocket.instances.length = 0;
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  serverOffsetStore.setState({ offsetMs: null });
});

afterEach(async () => {
  await cleanupAsync();
  // The end of a session resets every per-user store.
  startSession({ sessionToken: 'reset', user: createUser() });
  endSession('signed_out');
  queryClient.clear();
  await jest.advanceTimersByTimeAsync(10);
  jest.clearAllTimers();
  await AsyncStorage.clear();
});
