import type { DoorState, UnitSummary } from '@foyerkey/protocol';
import type { LucideIcon } from 'lucide-react-native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Colors } from '../../colors';
import { AppText } from '../../components/app-text';
import { Icon } from '../../components/icon';
import { formatTimeOrDay } from '../../format';
import { SPACING } from '../../theme';
import { describeEvent } from '../history/describe-event';
import { useUnitSummary } from '../units/use-unit-summary';
import { useIsWindowCompact } from './use-is-window-compact';

export const DOOR_STATE_APPEARANCES: Record<DoorState, { icon: LucideIcon; color: keyof Colors; label: string }> = {
  closed: { icon: DoorClosed, color: 'textPrimary', label: 'Door closed' },
  open: { icon: DoorOpen, color: 'primary', label: 'Door open' },
  unknown: { icon: CircleQuestionMark, color: 'textSecondary', label: 'Door state unknown' },
};

function describeLastEvent({ lastEvent }: UnitSummary): string {
  if (!lastEvent) return 'No events yet.';
  return `${formatTimeOrDay(lastEvent.occurredAt)} · ${describeEvent(lastEvent).sentence}`;
}

interface DoorStatusProps {
  unitId: string;
  doorState: DoorState;
}

export function DoorStatus({ unitId, doorState }: DoorStatusProps): ReactNode {
  const summary = useUnitSummary(unitId).data;
  const isCompact = useIsWindowCompact();
  const { icon, color, label } = DOOR_STATE_APPEARANCES[doorState];
  return (
    <View style={styles.status}>
      <View style={[styles.state, isCompact && styles.compactState]}>
        <Icon icon={icon} color={color} size={isCompact ? 28 : 48} />
        <AppText variant="heading" color={color} aria-live="polite">
          {label}
        </AppText>
      </View>
      <AppText variant="caption" color="textSecondary" isCentered>
        {summary ? describeLastEvent(summary) : ' '}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingVertical: SPACING.small,
  },
  compactState: { flexDirection: 'row' },
  state: { alignItems: 'center', gap: SPACING.small, maxWidth: '100%' },
});
