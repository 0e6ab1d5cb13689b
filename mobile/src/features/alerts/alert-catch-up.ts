import { POLL_INTERVAL_MS } from '@foyerkey/protocol';
import { useEffect, useRef, useState } from 'react';
import { getServerTimeMs } from '../../api/server-time';
import type { MembershipProps } from '../units/unit-scope';
import { useUnitSummary } from '../units/use-unit-summary';
import { showEventBanner } from './alert-banner-store';

/**
 * Shows the banner for an alert whose frame was missed. It finds it in the unit's summary, which is refetched at each
 * reconnect and polled for networks that block sockets. An alert from before the mount is left to Home's card.
 */
export function AlertCatchUp({ membership }: MembershipProps): null {
  const alert = useUnitSummary(membership.unitId, POLL_INTERVAL_MS).data?.unacknowledgedAlert;
  const [mountedAtMs] = useState(Date.now);
  const newestTimeMsRef = useRef(alert ? Date.parse(alert.occurredAt) : 0);

  useEffect(() => {
    if (!alert) return;
    const occurredAtMs = Date.parse(alert.occurredAt);
    // An acknowledgement makes the summary fall back to an older alert.
    if (occurredAtMs <= newestTimeMsRef.current) return;
    newestTimeMsRef.current = occurredAtMs;
    // Compared as ages, since `occurredAt` is in server time and `mountedAtMs` in the phone's.
    if (getServerTimeMs() - occurredAtMs <= Date.now() - mountedAtMs) showEventBanner(alert);
  }, [alert, mountedAtMs]);

  return null;
}
