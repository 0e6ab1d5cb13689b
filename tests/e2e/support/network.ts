import { APP_CHANNEL_PATH } from '@foyerkey/protocol';
import type { Page, Route } from '@playwright/test';

type RestoreNetwork = () => Promise<void>;

/** Hands every API request to `handleRequest`. The app's own files still load, as they do from a phone's storage. */
export async function interceptApi(page: Page, handleRequest: (route: Route) => unknown): Promise<RestoreNetwork> {
  const handler = (route: Route): unknown =>
    route.request().resourceType() === 'xhr' ? handleRequest(route) : route.fallback();
  await page.route('**', handler);
  return () => page.unroute('**', handler);
}

/** Leaves the app with polling alone, from the next page load. */
export async function blockAppChannel(page: Page): Promise<void> {
  await page.routeWebSocket(`**${APP_CHANNEL_PATH}`, (socket) => socket.close());
}

export function answerWithServerError(route: Route): Promise<void> {
  return route.fulfill({ status: 503, json: { error: { code: 'service_unavailable', message: 'Injected fault' } } });
}

/** Delays every API request until the returned function is called. */
export async function holdApiRequests(page: Page): Promise<RestoreNetwork> {
  const heldRoutes: Route[] = [];
  let isHolding = true;
  await interceptApi(page, (route) => (isHolding ? heldRoutes.push(route) : route.fallback()));
  return async () => {
    isHolding = false;
    await Promise.all(heldRoutes.map((route) => route.continue()));
  };
}
