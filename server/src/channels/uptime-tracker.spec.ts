import fc from 'fast-check';
import { expect, test } from 'vitest';
import { UptimeTracker } from './uptime-tracker';

test('the estimate is the true uptime less the smallest delay of the last 60 s', () => {
  const reportArbitrary = fc.record({ gapMs: fc.nat(40_000), delayMs: fc.nat(15_000) });
  fc.assert(
    fc.property(fc.array(reportArbitrary, { minLength: 1, maxLength: 20 }), fc.nat(), (reports, bootMs) => {
      const tracker = new UptimeTracker();
      const arrivals = [];
      let uptimeMs = 0;
      let nowMs = 0;
      for (const { gapMs, delayMs } of reports) {
        uptimeMs += gapMs;
        nowMs = Math.max(nowMs, bootMs + uptimeMs + delayMs);
        tracker.addReport(uptimeMs, nowMs);
        arrivals.push({ arrivalMs: nowMs, delayMs: nowMs - bootMs - uptimeMs });
        const recentDelays = arrivals
          .filter(({ arrivalMs }) => nowMs - arrivalMs <= 60_000)
          .map((arrival) => arrival.delayMs);
        expect(tracker.estimateUptimeMs(nowMs)).toBe(nowMs - bootMs - Math.min(...recentDelays));
      }
    }),
    { seed: 4 },
  );
});

test('an uptime that goes backwards discards the earlier reports', () => {
  const tracker = new UptimeTracker();
  tracker.addReport(1_000_000, 0);
  tracker.addReport(50, 100);
  expect(tracker.estimateUptimeMs(200)).toBe(150);
});
