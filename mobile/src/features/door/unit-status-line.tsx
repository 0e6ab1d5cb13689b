import type { MembershipRole } from '@foyerkey/protocol';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/app-text';
import { RADIUS, SPACING, useTheme } from '../../theme';
import { ROLE_NAMES } from '../units/memberships';

const APPEARANCES = {
  online: { tone: 'success', label: 'Online' },
  offline: { tone: 'error', label: 'Offline' },
  unknown: { tone: 'textSecondary', label: 'Status unknown' },
} as const;

interface UnitStatusLineProps {
  connection: keyof typeof APPEARANCES;
  membershipRole: MembershipRole;
}

export function UnitStatusLine({ connection, membershipRole }: UnitStatusLineProps): ReactNode {
  const { colors } = useTheme();
  const { tone, label } = APPEARANCES[connection];
  return (
    <View style={styles.line}>
      <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
      <AppText variant="caption" color="textSecondary">
        {label} · {ROLE_NAMES[membershipRole]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  dot: { width: 10, height: 10, borderRadius: RADIUS.round },
});
