import type { DoorEvent } from '@foyerkey/protocol';
import { formatDay, formatDayAndTime, formatTime } from '../../format';

interface EventFact {
  name: string;
  value: string;
}

/** Lists what the details of `event` show beside its sentence. */
export function listEventFacts(event: DoorEvent, unitLabel: string): EventFact[] {
  const { occurredAt, acknowledgedAt, meta } = event;
  const notes = [
    meta.isTimeApproximate && "The time is approximate, because the unit's clock wasn't set.",
    meta.isDelayed && 'The unit reported this later, when it was connected again.',
    meta.isAfterExpiry && 'The unit confirmed this only after the phone had stopped waiting.',
  ];
  const valuesByName = {
    When: `${formatDay(occurredAt)} at ${formatTime(occurredAt, 'second')}`,
    Where: unitLabel,
    'Tag number': event.maskedUid,
    'Checked by': acknowledgedAt && `${event.acknowledgedByName ?? 'A member'} · ${formatDayAndTime(acknowledgedAt)}`,
    Note: notes.filter(Boolean).join(' '),
  };
  return Object.entries(valuesByName).flatMap(([name, value]) => (value ? { name, value } : []));
}
