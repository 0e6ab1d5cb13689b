import fc from 'fast-check';
import { getServerTimeMs, recordServerTime, serverOffsetStore } from './server-time';

function recordSample(offsetMs, [requestDelayMs, responseDelayMs]) {
  const sentAtMs = Date.now();
  recordServerTime(
    new Date(sentAtMs + requestDelayMs + offsetMs).toISOString(),
    sentAtMs,
    sentAtMs + requestDelayMs + responseDelayMs,
  );
}

it('is never ahead of the server, and behind by the fastest response at most', () => {
  const delays = fc.array(fc.tuple(fc.nat(9_000), fc.nat(9_000)), { minLength: 1 });
  fc.assert(
    fc.property(fc.integer(), delays, (offsetMs, samples) => {
      serverOffsetStore.setState({ offsetMs: null });
      for (const sample of samples) recordSample(offsetMs, sample);

      expect(Date.now() + offsetMs - getServerTimeMs()).toBe(
        Math.min(...samples.map(([, responseDelayMs]) => responseDelayMs)),
      );
    }),
    { seed: 1 },
  );
});

it.each([3_600_000, -3_600_000])("follows a change of %d ms in the phone's clock", (offsetMs) => {
  recordSample(0, [0, 0]);
  recordSample(offsetMs, [50, 50]);

  expect(getServerTimeMs()).toBe(Date.now() + offsetMs - 50);
});
