import { createErrorResponse, fakeApi, waitForever } from '@foyerkey/dev-mobile/testing/fake-api';
import { createCommand, UNIT_ID } from '@foyerkey/dev-mobile/testing/fixtures';
import { HOUR_MS, OPEN_REQUEST_WINDOW_MS, OPEN_TIMEOUT_MS } from '@foyerkey/protocol';
import fc from 'fast-check';
import { serverOffsetStore } from '../../api/server-time';
import { openDoor } from './open-door';

const MAX_SPINNER_DURATION_MS = 31_000;

function waitForDelay(delayMs) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

function dropConnection() {
  throw new Error('Network Error');
}

async function runOpen() {
  const outcome = openDoor(UNIT_ID);
  await jest.runAllTimersAsync();
  return outcome;
}

beforeEach(() => serverOffsetStore.setState({ offsetMs: 0 }));

describe.each([
  ['opened', { status: 'done' }],
  ['expired', { status: 'expired' }],
  ['unit_error', { status: 'failed', error: 'relay stuck' }],
  ['unit_error', { status: 'failed', error: 'unit_offline' }],
  ['forbidden', { status: 'failed', error: 'forbidden' }],
  ['request_expired', { status: 'failed', error: 'request_expired' }],
])('outcome %s for a command with %j', (expectedOutcome, fields) => {
  it('is read from the response', async () => {
    fakeApi.setHandler('createCommand', { command: createCommand(fields) });

    expect(await runOpen()).toBe(expectedOutcome);
  });

  it('is looked up when the response is lost', async () => {
    fakeApi.setHandler('createCommand', waitForever);
    fakeApi.setHandler('getCommand', { command: createCommand(fields) });

    expect(await runOpen()).toBe(expectedOutcome);
    expect(fakeApi.listRequests('getCommand')[0].params.commandId).toBe(
      fakeApi.listRequests('createCommand')[0].body.commandId,
    );
  });
});

it.each([
  ['unit_offline', 'unit_offline'],
  ['rate_limited', 'rate_limited'],
  ['request_expired', 'request_expired'],
  ['forbidden', 'forbidden'],
  ['not_found', 'forbidden'],
  ['command_id_conflict', 'server_error'],
])('maps the refusal %s to %s without a lookup', async (code, expectedOutcome) => {
  fakeApi.setHandler('createCommand', createErrorResponse(code));

  expect(await runOpen()).toBe(expectedOutcome);
  expect(fakeApi.listRequests('getCommand')).toEqual([]);
});

it.each([
  ['request_expired', 'a lost request', dropConnection, createErrorResponse('not_found')],
  [
    'server_error',
    'a 503 that created nothing',
    createErrorResponse('service_unavailable'),
    createErrorResponse('not_found'),
  ],
  ['opened', 'a 500 after the release', createErrorResponse('internal_error'), { command: createCommand() }],
  ['unknown', 'lookups that get no response', dropConnection, waitForever],
  ['unknown', 'lookups that get a 503', dropConnection, createErrorResponse('service_unavailable')],
  [
    'unknown',
    'a command that stays sent',
    { command: createCommand({ status: 'sent' }) },
    { command: createCommand({ status: 'sent' }) },
  ],
])('returns %s after %s', async (expectedOutcome, _description, openHandler, lookupHandler) => {
  fakeApi.setHandler('createCommand', openHandler);
  fakeApi.setHandler('getCommand', lookupHandler);

  expect(await runOpen()).toBe(expectedOutcome);
  expect(fakeApi.listRequests('createCommand')).toHaveLength(1);
});

it('waits for the first serverTime, and counts notAfter from the tap', async () => {
  serverOffsetStore.setState({ offsetMs: null });
  setTimeout(() => serverOffsetStore.setState({ offsetMs: HOUR_MS }), 3_000);
  const expectedNotAfter = new Date(Date.now() + HOUR_MS + OPEN_REQUEST_WINDOW_MS).toISOString();
  await runOpen();

  expect(fakeApi.listRequests('createCommand')[0].body.notAfter).toBe(expectedNotAfter);
});

it('sends nothing when the first serverTime arrives after the window', async () => {
  serverOffsetStore.setState({ offsetMs: null });
  setTimeout(() => serverOffsetStore.setState({ offsetMs: 0 }), OPEN_REQUEST_WINDOW_MS + 1);

  expect(await runOpen()).toBe('request_expired');
  expect(fakeApi.listRequests('createCommand')).toEqual([]);
});

const scenarioArbitrary = fc.record({
  offsetMs: fc.integer({ min: -HOUR_MS, max: HOUR_MS }),
  requestDelayMs: fc.nat(8_000),
  unitDelayMs: fc.nat(12_000),
  unitStatus: fc.constantFrom('done', 'failed'),
  disconnectAfterMs: fc.option(fc.nat(16_000)),
  isResponseLost: fc.boolean(),
  lookupOutageMs: fc.nat(40_000),
});

/** Serves one open by the contract's rules, over a network that behaves as `scenario` says. */
function simulateServer(scenario) {
  const server = { command: null };
  const startedAtMs = Date.now();

  async function runCommand({ commandId, notAfter }) {
    await waitForDelay(scenario.requestDelayMs);
    if (Date.now() + scenario.offsetMs > Date.parse(notAfter)) return createErrorResponse('request_expired');
    server.command = createCommand({ id: commandId, status: 'sent' });
    await waitForDelay(Math.min(scenario.unitDelayMs, OPEN_TIMEOUT_MS));
    server.command.status = scenario.unitDelayMs < OPEN_TIMEOUT_MS ? scenario.unitStatus : 'expired';
    return server;
  }

  fakeApi.reset();
  fakeApi.setHandler('createCommand', ({ body }) =>
    Promise.race([
      runCommand(body).then((response) => (scenario.isResponseLost ? waitForever() : response)),
      scenario.disconnectAfterMs === null
        ? waitForever()
        : waitForDelay(scenario.disconnectAfterMs).then(dropConnection),
    ]),
  );
  fakeApi.setHandler('getCommand', () => {
    if (Date.now() - startedAtMs < scenario.lookupOutageMs) dropConnection();
    return server.command ? server : createErrorResponse('not_found');
  });
  return server;
}

it('sends one request, always settles and never misreports, whatever the network does', async () => {
  const outcomesByStatus = { done: 'opened', failed: 'unit_error', expired: 'expired' };
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      serverOffsetStore.setState({ offsetMs: scenario.offsetMs });
      const server = simulateServer(scenario);
      const onOutcome = jest.fn();
      openDoor(UNIT_ID).then(onOutcome);
      await jest.advanceTimersByTimeAsync(MAX_SPINNER_DURATION_MS);

      const expectedOutcomes = [outcomesByStatus[server.command?.status] ?? 'request_expired'];
      if (scenario.lookupOutageMs > OPEN_REQUEST_WINDOW_MS + OPEN_TIMEOUT_MS) expectedOutcomes.push('unknown');
      expect(expectedOutcomes).toContain(onOutcome.mock.lastCall?.[0]);
      expect(fakeApi.listRequests('createCommand')).toHaveLength(1);
    }),
    { seed: 2, numRuns: 300 },
  );
});
