import type { PushService } from './push-service';

/** The gateway does not deliver to browsers, where alerts arrive over the app channel alone. */
export const devicePushService: PushService = {
  register: () => Promise.reject(new Error('The web build has no push token')),
  onReceive: () => () => undefined,
  onOpen: () => () => undefined,
};
