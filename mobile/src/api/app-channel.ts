import {
  APP_CHANNEL_PATH,
  APP_CLOSE_CODES,
  type AppFrame,
  parseJson,
  SECOND_MS,
  type ServerToAppFrame,
  serverToAppFrameSchema,
} from '@foyerkey/protocol';
import { SERVER_URL } from './server-url';

/** After this much silence the channel pings; after as much again it reconnects. */
export const IDLE_TIMEOUT_MS = 10 * SECOND_MS;
const MIN_RECONNECT_DELAY_MS = 500;
export const MAX_RECONNECT_DELAY_MS = 10 * SECOND_MS;

interface AppChannelOptions {
  sessionToken: string;
  onFrame: (frame: ServerToAppFrame) => void;
  onUnauthenticated: () => void;
}

/** Keeps one authenticated socket open, reconnecting with jittered backoff. Returns a function that closes it. */
export function openAppChannel({ sessionToken, onFrame, onUnauthenticated }: AppChannelOptions): () => void {
  let socket: WebSocket;
  // One timer serves the ping, the pong deadline and the reconnect, since at most one is pending.
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function sendFrame(frame: AppFrame): void {
    socket.send(JSON.stringify(frame));
    restartTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
  }

  function handleMessage({ data }: MessageEvent): void {
    restartTimer(() => sendFrame({ type: 'ping' }), IDLE_TIMEOUT_MS);
    const frame = serverToAppFrameSchema.safeParse(parseJson(String(data))).data;
    if (frame?.type === 'ready') failureCount = 0;
    if (frame) onFrame(frame);
  }

  function openSocket(): void {
    socket = new WebSocket(SERVER_URL.replace(/^http/i, 'ws') + APP_CHANNEL_PATH);
    socket.onopen = () => sendFrame({ type: 'authenticate', sessionToken });
    socket.onmessage = handleMessage;
    socket.onclose = ({ code }) => {
      scheduleReconnect();
      if (code === APP_CLOSE_CODES.unauthenticated) onUnauthenticated();
    };
    restartTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
  }

  function closeSocket(): void {
    clearTimeout(timer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function scheduleReconnect(): void {
    closeSocket();
    const delayMs = Math.min(MAX_RECONNECT_DELAY_MS, MIN_RECONNECT_DELAY_MS * 2 ** failureCount);
    failureCount += 1;
    restartTimer(openSocket, delayMs * (0.5 + Math.random() / 2));
  }

  openSocket();
  return closeSocket;
}
