import { routes, SECOND_MS } from '@foyerkey/protocol';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, noop, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { callRoute } from './client';

const PROBE_INTERVAL_MS = 2 * SECOND_MS;
const PROBE_TIMEOUT_MS = 8 * SECOND_MS;

/** Requests `/health`. `callRoute` records the result as connectivity and server time. */
function probeServer(): void {
  callRoute(routes.getHealth, { timeoutMs: PROBE_TIMEOUT_MS }).catch(noop);
}

/** Keeps TanStack Query's online and focus state true to the phone's. Returns a function that stops it. */
export function startConnectivityMonitor(): () => void {
  // The system can report "offline" while the server answers, so its reports only trigger a probe.
  onlineManager.setEventListener(() => undefined);
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = NetInfo.addEventListener(probeServer);

  function probeWhileOffline(): void {
    if (!onlineManager.isOnline() && focusManager.isFocused()) probeServer();
  }
  const probeTimer = setInterval(probeWhileOffline, PROBE_INTERVAL_MS);
  const unsubscribeFromOnline = onlineManager.subscribe(probeWhileOffline);

  function applyAppState(appState: AppStateStatus): void {
    focusManager.setFocused(appState !== 'background');
    probeWhileOffline();
  }
  const appStateSubscription = AppState.addEventListener('change', applyAppState);
  // When Android recreates the activity, focusManager survives, and the change to `active` precedes the new mount.
  applyAppState(AppState.currentState);

  return () => {
    unsubscribeFromNetwork();
    clearInterval(probeTimer);
    unsubscribeFromOnline();
    appStateSubscription.remove();
  };
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
