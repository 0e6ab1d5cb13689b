import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { GatewayPushSender } from './gateway-push-sender';

const data = { type: 'unauthorised_entry', unitId: crypto.randomUUID(), eventId: crypto.randomUUID() };
const texts = { title: 'Unauthorised entry', message: 'Front "door" was opened.' };

async function startGateway(status = 200, body = { counts: 1, logs: [], success: 'ok' }) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ method: request.method, url: request.url, ...(await json(request)) });
    response.writeHead(status).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  const sender = new GatewayPushSender(`http://127.0.0.1:${server.address().port}/api/push`, 'app.example');
  return { requests, sendPush: (platform) => sender.send('device-token', { platform, data, ...texts }) };
}

test('posts a time-sensitive iOS notification with the bundle id as its topic', async () => {
  const { requests, sendPush } = await startGateway();
  expect(await sendPush('ios')).toBe('delivered');
  const notification = {
    ...texts,
    notif_id: expect.any(String),
    tokens: ['device-token'],
    platform: 1,
    topic: 'app.example',
    push_type: 'alert',
    collapse_id: data.eventId,
    interruption_level: 'time-sensitive',
    data: { body: data },
  };
  expect(requests).toMatchObject([{ method: 'POST', url: '/api/push', notifications: [notification] }]);
});

test('posts a high-priority Android notification on the alerts channel, without a topic', async () => {
  const { requests, sendPush } = await startGateway();
  await sendPush('android');
  const [notification] = requests[0].notifications;
  expect(notification).toMatchObject({
    ...texts,
    platform: 2,
    tokens: ['device-token'],
    data: { ...texts, body: data },
    android: { priority: 'high', collapse_key: data.eventId, notification: { channel_id: 'alerts' } },
  });
  expect(notification).not.toHaveProperty('topic');
});

test('skips a web token', async () => {
  const { requests, sendPush } = await startGateway();
  expect([await sendPush('web'), requests]).toEqual(['delivered', []]);
});

test.each(['Unregistered', 'ExpiredToken', 'NotRegistered', 'Requested entity was not found.'])(
  'resolves unregistered for the error %j',
  async (error) => {
    const { sendPush } = await startGateway(200, { logs: [{ type: 'failed-push', error }] });
    expect(await sendPush('ios')).toBe('unregistered');
  },
);

test.each([
  [200, { logs: [{ type: 'failed-push', error: 'BadDeviceToken device-token' }] }, /BadDeviceToken \[token\]$/],
  [502, {}, /status 502/],
])('throws for status %i with the body %j', async (status, body, expectedMessage) => {
  const { sendPush } = await startGateway(status, body);
  await expect(sendPush('ios')).rejects.toThrow(expectedMessage);
});
