import type { UnitSimulator, UnitState } from '../unit-simulator';

export interface UnitAction {
  label: string;
  runAction(simulator: UnitSimulator): void;
  /** Present when the action selects one state of several. */
  isSelected?(state: UnitState): boolean;
}

function createModeAction(label: string, mode: UnitState['mode']): UnitAction {
  return { label, runAction: (simulator) => simulator.setMode(mode), isSelected: (state) => state.mode === mode };
}

/** The page's buttons, by the last segment of the path that each posts to. */
export const UNIT_ACTIONS = {
  'set-online': createModeAction('Online', 'online'),
  'set-offline': createModeAction('Offline', 'offline'),
  'set-silent': createModeAction('Silent', 'silent'),
  'open-door': { label: 'Open door', runAction: (simulator) => simulator.openDoor() },
  'close-door': { label: 'Close door', runAction: (simulator) => simulator.closeDoor() },
  'press-exit-button': { label: 'Press exit button', runAction: (simulator) => simulator.pressExitButton() },
  reboot: { label: 'Reboot', runAction: (simulator) => simulator.reboot() },
} satisfies Record<string, UnitAction>;

export type UnitActionName = keyof typeof UNIT_ACTIONS;
