import type { DoorEvent } from '@foyerkey/protocol';
import { formatDay } from '../../format';

interface DaySection {
  /** The day's name, which is unique within a list. */
  key: string;
  data: DoorEvent[];
}

/** Groups `events`, which are in descending order of time, by the phone's calendar day. */
export function groupByDay(events: DoorEvent[]): DaySection[] {
  const sections: DaySection[] = [];
  for (const event of events) {
    const key = formatDay(event.occurredAt);
    const lastSection = sections.at(-1);
    if (lastSection?.key === key) lastSection.data.push(event);
    else sections.push({ key, data: [event] });
  }
  return sections;
}
