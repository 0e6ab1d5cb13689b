import path from 'node:path';
import { startSession } from '@foyerkey/mobile/src/api/session-store';
import type { Me } from '@foyerkey/mobile/src/features/units/use-me';
import { ServicesContext } from '@foyerkey/mobile/src/services';
import type { ServerToAppFrame, UnitSummary } from '@foyerkey/protocol';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';
import { FakePushService } from '../fake-push-service';
import { fakeApi } from './fake-api';
import { FakeWebSocket } from './fake-web-socket';
import { createMembership, createSummary, createUser } from './fixtures';

const ROUTE_DIRECTORY = path.resolve(__dirname, '../../../mobile/src/app');
export const SESSION_TOKEN = 'session-token';
/** React applies a pass's state changes only at the end of its `act`, and each can start the next request. */
const SETTLE_PASS_COUNT = 5;

/** What `/me` and the summary answer. A test may change it at any time. */
export interface ServerState extends Me {
  summary: UnitSummary;
}

interface RenderAppOptions extends Partial<ServerState> {
  url?: string;
  isSignedIn?: boolean;
  pushService?: FakePushService;
}

/** Advances the fake timers by `durationMs`, then lets requests and renders settle. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let passIndex = 0; passIndex < SETTLE_PASS_COUNT; passIndex++) await act(() => jest.advanceTimersByTimeAsync(1));
}

/** Renders the whole app on `fakeApi`, signed in as an approved resident unless overridden. */
export async function renderApp({
  url,
  isSignedIn = true,
  pushService = new FakePushService(),
  ...overrides
}: RenderAppOptions = {}): Promise<ServerState> {
  const state: ServerState = {
    user: createUser(),
    memberships: [createMembership()],
    pushStatus: 'ready',
    summary: createSummary(),
    ...overrides,
  };
  fakeApi.setHandler('getMe', () => ({ ...state, serverTime: new Date().toISOString() }));
  fakeApi.setHandler('getUnitSummary', () => state);
  if (isSignedIn) startSession({ sessionToken: SESSION_TOKEN, user: state.user });
  const services = { pushService };
  renderRouter(ROUTE_DIRECTORY, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime();
  if (url) {
    act(() => router.navigate(url));
    await advanceTime();
  }
  return state;
}

/** Presses the button named `name`. Of several, it takes the last, which is the one in an open dialog. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await advanceTime();
}

export async function fillFields(textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Delivers `frame` on the app channel. */
export async function deliverFrame(frame: ServerToAppFrame): Promise<void> {
  act(() => FakeWebSocket.instances.at(-1)?.deliverFrame(frame));
  await advanceTime();
}

export async function changeAppState(appState: AppStateStatus): Promise<void> {
  act(() => {
    for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (eventName === 'change') listener(appState);
    }
  });
  await advanceTime();
}

/** Returns everything in AsyncStorage as one text. */
export async function readStorage(): Promise<string> {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
