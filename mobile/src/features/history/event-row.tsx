import type { DoorEvent } from '@foyerkey/protocol';
import { memo, type ReactNode } from 'react';
import { ListRow } from '../../components/list-row';
import { formatTime } from '../../format';
import { describeEvent } from './describe-event';

interface EventRowProps {
  event: DoorEvent;
  /** Replaces the time of day, for a list that is not grouped by day. */
  time?: string;
  onPress?: (event: DoorEvent) => void;
}

export const EventRow = memo(function EventRow({
  event,
  time = formatTime(event.occurredAt),
  onPress,
}: EventRowProps): ReactNode {
  const { sentence, ...appearance } = describeEvent(event);
  return <ListRow {...appearance} subtitle={sentence} time={time} onPress={onPress && (() => onPress(event))} />;
});
