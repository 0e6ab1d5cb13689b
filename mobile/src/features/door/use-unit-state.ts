import type { DoorState, OwnMembership } from '@foyerkey/protocol';
import { useIsOnline } from '../../api/connectivity';
import { useMe } from '../units/use-me';

interface UnitState {
  connection: 'online' | 'offline' | 'unknown';
  doorState: DoorState;
}

export function useUnitState({ online, doorState = 'unknown' }: OwnMembership['unit']): UnitState {
  const { isError } = useMe();
  // While polling fails, the last known state would pass for the current one.
  if (!useIsOnline() || isError) return { connection: 'unknown', doorState: 'unknown' };
  return { connection: online ? 'online' : 'offline', doorState };
}
