import type { PushService, Unsubscribe } from './push-service';

function ignoreHandler(): Unsubscribe {
  return () => undefined;
}

/** The gateway does not deliver to browsers, where alerts arrive over the app channel alone. */
export const devicePushService: PushService = {
  device: { platform: 'web' },
  register: () => Promise.reject(new Error('The web build has no push token')),
  getPermission: async () => 'unsupported',
  requestPermission: async () => 'unsupported',
  onReceive: ignoreHandler,
  onOpen: ignoreHandler,
  onTokenChange: ignoreHandler,
};
