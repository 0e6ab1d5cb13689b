import { FakeWebSocket } from '@foyerkey/dev-mobile/testing/fake-web-socket';
import { APP_CLOSE_CODES } from '@foyerkey/protocol';
import { IDLE_TIMEOUT_MS, MAX_RECONNECT_DELAY_MS, openAppChannel } from './app-channel';

const onFrame = jest.fn();
const onUnauthenticated = jest.fn();
const sockets = FakeWebSocket.instances;
let closeChannel: () => void;

beforeEach(() => {
  closeChannel = openAppChannel({ sessionToken: 'token', onFrame, onUnauthenticated });
  sockets[0].onopen();
  sockets[0].deliverFrame({ type: 'ready' });
});

it('authenticates in the first frame, not in the URL', () => {
  expect(sockets[0].url).toBe('wss://foyerkey.example.com/channels/app');
  expect(sockets[0].sentFrames).toEqual([{ type: 'authenticate', sessionToken: 'token' }]);
});

it('ignores malformed and unknown frames', () => {
  sockets[0].onmessage({ data: '{' });
  sockets[0].deliverFrame({ type: 'added_later' });
  sockets[0].deliverFrame({ type: 'alert', event: {} });

  expect(onFrame.mock.calls).toEqual([[{ type: 'ready' }]]);
});

it('keeps an idle socket that answers pings', () => {
  for (let pingIndex = 0; pingIndex < 5; pingIndex++) {
    jest.advanceTimersByTime(IDLE_TIMEOUT_MS);
    sockets[0].deliverFrame({ type: 'pong' });
  }

  expect(sockets[0].sentFrames.slice(1)).toEqual(Array(5).fill({ type: 'ping' }));
  expect(sockets).toHaveLength(1);
});

it('replaces a half-open socket', () => {
  jest.advanceTimersByTime(2 * IDLE_TIMEOUT_MS + 500);

  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it('reconnects after every close, within the maximum delay', () => {
  for (let closeCount = 1; closeCount <= 20; closeCount++) {
    sockets.at(-1).onclose({ code: 1006 });
    jest.advanceTimersByTime(MAX_RECONNECT_DELAY_MS);
    expect(sockets).toHaveLength(closeCount + 1);
  }
  expect(onUnauthenticated).not.toHaveBeenCalled();
});

it('reports close code 4401, and stops reconnecting once closed', () => {
  sockets[0].onclose({ code: APP_CLOSE_CODES.unauthenticated });
  closeChannel();
  jest.runAllTimers();

  expect(onUnauthenticated).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});
