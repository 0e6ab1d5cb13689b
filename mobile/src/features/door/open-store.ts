import { OPEN_RATE_LIMIT_MS, type OwnMembership } from '@foyerkey/protocol';
import { create } from 'zustand';
import { getSession, onSessionEnd } from '../../api/session-store';
import { dismissToast, showToast } from '../../components/toast-store';
import { playHaptic } from '../../haptics';
import { isUnitSelected } from '../units/unit-store';
import { describeOutcome } from './describe-outcome';
import { type OpenOutcome, openDoor } from './open-door';

export type OpenPhase = 'ready' | 'sending' | 'opened' | 'failed' | 'unknown';

type Unit = OwnMembership['unit'];

/** Keyed by unit id, and outside React, so that an open outlives its screen and shows only on its own unit's button. */
const useOpenStore = create<Record<string, { phase: OpenPhase } | undefined>>(() => ({}));

onSessionEnd(() => useOpenStore.setState({}, true));

export function useOpenPhase(unitId: string): OpenPhase {
  return useOpenStore((state) => state[unitId]?.phase ?? 'ready');
}

function showResultPhase(unitId: string, outcome: OpenOutcome): void {
  const result = { phase: outcome === 'opened' || outcome === 'unknown' ? outcome : 'failed' } as const;
  useOpenStore.setState({ [unitId]: result });
  setTimeout(() => {
    if (useOpenStore.getState()[unitId] === result) useOpenStore.setState({ [unitId]: undefined });
  }, OPEN_RATE_LIMIT_MS);
}

function reportOutcome(unit: Unit, outcome: OpenOutcome): void {
  const { canRetry, ...text } = describeOutcome(outcome, unit.label);
  const isOpened = outcome === 'opened';
  const onRetry = canRetry && isUnitSelected(unit.id) ? () => void requestOpen(unit) : undefined;
  showToast({ ...text, tone: isOpened ? 'success' : 'error', onRetry });
  showResultPhase(unit.id, outcome);
  playHaptic(isOpened ? 'Success' : 'Error');
}

/** Handles a tap on Open door or on its toast's Retry. */
export async function requestOpen(unit: Unit): Promise<void> {
  if (useOpenStore.getState()[unit.id]?.phase === 'sending') return;
  const session = getSession();
  useOpenStore.setState({ [unit.id]: { phase: 'sending' } });
  dismissToast();
  playHaptic('Selection');
  let outcome: OpenOutcome = 'unknown';
  try {
    outcome = await openDoor(unit.id);
  } finally {
    if (session === getSession()) reportOutcome(unit, outcome);
  }
}
