import type { DoorEvent } from '@foyerkey/protocol';
import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { RowGroup } from '../../components/card';
import { Dialog } from '../../components/dialog';
import { FactRow } from '../../components/fact-row';
import { describeEvent } from './describe-event';
import { listEventFacts } from './list-event-facts';

interface EventDialogProps {
  event: DoorEvent;
  unitLabel: string;
  onDismiss: () => void;
}

export function EventDialog({ event, unitLabel, onDismiss }: EventDialogProps): ReactNode {
  const { title, sentence } = describeEvent(event);
  return (
    <Dialog title={title} message={sentence} onDismiss={onDismiss}>
      <RowGroup>
        {listEventFacts(event, unitLabel).map((fact) => (
          <FactRow key={fact.name} {...fact} />
        ))}
      </RowGroup>
      <Button label="Close" variant="text" onPress={onDismiss} />
    </Dialog>
  );
}
