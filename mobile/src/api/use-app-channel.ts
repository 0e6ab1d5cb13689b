import type { ServerToAppFrame } from '@foyerkey/protocol';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { openAppChannel } from './app-channel';
import { useIsOnline } from './connectivity';
import { refreshQueries, refreshResource } from './query-client';
import { ME_QUERY_KEY, UNITS_QUERY_KEY } from './query-keys';
import { useSession } from './session-store';

type FrameListener = (frame: ServerToAppFrame) => void;

const frameListeners = new Set<FrameListener>();

/** Calls `listener` with every frame; `ready` marks each new connection. Returns a function that unsubscribes. */
export function subscribeToFrames(listener: FrameListener): () => void {
  frameListeners.add(listener);
  return () => void frameListeners.delete(listener);
}

function handleFrame(frame: ServerToAppFrame): void {
  // Frames are not replayed, so a new connection catches up by refetching.
  if (frame.type === 'ready') void Promise.all([ME_QUERY_KEY, UNITS_QUERY_KEY].map(refreshQueries));
  if (frame.type === 'invalidate') void refreshResource(frame.unitId, frame.resource);
  if (frame.type === 'alert') void refreshResource(frame.event.unitId, 'events');
  for (const listener of frameListeners) listener(frame);
}

/** Holds the app channel open while the user is signed in, online and in the foreground. */
export function useAppChannel(): void {
  const sessionToken = useSession()?.token;
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    if (!sessionToken || !isOnline || !isInForeground) return;
    // Only an HTTP 401 ends the session, so a refused socket asks for one.
    return openAppChannel({
      sessionToken,
      onFrame: handleFrame,
      onUnauthenticated: () => refreshQueries(ME_QUERY_KEY),
    });
  }, [sessionToken, isOnline, isInForeground]);
}
