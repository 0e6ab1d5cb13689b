import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onSessionEnd } from '../../api/session-store';
import { dismissRetryToast } from '../../components/toast-store';
import type { LostAccess } from './lost-access';

interface UnitState {
  selectedUnitId: string | null;
  /** Losses that the user has not been told of yet, oldest first. */
  lostAccessQueue: LostAccess[];
  /** The request that this phone cancelled last, whose disappearance needs no explanation. */
  cancelledMembershipId: string | null;
}

const INITIAL_STATE: UnitState = { selectedUnitId: null, lostAccessQueue: [], cancelledMembershipId: null };

export const useUnitStore = create<UnitState>()(
  persist(() => INITIAL_STATE, {
    name: 'foyerkey.unit',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

onSessionEnd(() => useUnitStore.setState(INITIAL_STATE));

export function isUnitSelected(unitId: string): boolean {
  return useUnitStore.getState().selectedUnitId === unitId;
}

export function selectUnit(unitId: string): void {
  if (isUnitSelected(unitId)) return;
  // A toast's Retry belongs to the previous unit, and would look as if it acted on this one.
  dismissRetryToast();
  useUnitStore.setState({ selectedUnitId: unitId });
}

export function enqueueLostAccess(lostAccess: LostAccess): void {
  const { lostAccessQueue, cancelledMembershipId } = useUnitStore.getState();
  if (lostAccess.reason === 'request_dropped' && lostAccess.membershipId === cancelledMembershipId) return;
  useUnitStore.setState({ lostAccessQueue: [...lostAccessQueue, lostAccess] });
}

export function dismissLostAccess(): void {
  useUnitStore.setState(({ lostAccessQueue }) => ({ lostAccessQueue: lostAccessQueue.slice(1) }));
}
