import type { LucideIcon } from 'lucide-react-native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useIsOnline } from '../../api/connectivity';
import type { Colors } from '../../colors';
import { AppText } from '../../components/app-text';
import { Icon } from '../../components/icon';
import { getTint, RADIUS, SPACING, useTheme } from '../../theme';
import type { MembershipProps } from '../units/unit-scope';
import { type OpenPhase, requestOpen, useOpenPhase } from './open-store';
import { useIsWindowCompact } from './use-is-window-compact';

interface Appearance {
  label: string;
  /** A spinner shows when absent. */
  icon?: LucideIcon;
  fill: keyof Colors;
  content?: keyof Colors;
}

const APPEARANCES: Record<OpenPhase | 'offline', Appearance> = {
  ready: { label: 'Open door', icon: KeyRound, fill: 'primary' },
  sending: { label: 'Opening…', fill: 'primary' },
  opened: { label: 'Opened', icon: LockKeyholeOpen, fill: 'success' },
  failed: { label: 'Not opened', icon: X, fill: 'error' },
  unknown: { label: 'Check door', icon: CircleQuestionMark, fill: 'error' },
  offline: { label: 'Open door', icon: KeyRound, fill: 'border', content: 'textSecondary' },
};

const DIAMETERS = { regular: 200, compact: 176 };
const ICON_SIZE = 52;

export function OpenButton({ membership: { unit } }: MembershipProps): ReactNode {
  const { colors } = useTheme();
  const diameter = DIAMETERS[useIsWindowCompact() ? 'compact' : 'regular'];
  const isOnline = useIsOnline();
  const phase = useOpenPhase(unit.id);
  const { label, icon, fill, content = 'onPrimary' } = APPEARANCES[phase === 'ready' && !isOnline ? 'offline' : phase];
  return (
    <View style={[styles.halo, { backgroundColor: getTint(colors[fill]) }]}>
      <TouchableRipple
        role="button"
        aria-label="Open door"
        aria-busy={phase === 'sending'}
        borderless
        rippleColor={`${colors[content]}40`}
        disabled={!isOnline || phase === 'sending'}
        onPress={() => requestOpen(unit)}
        style={[styles.button, { width: diameter, height: diameter, backgroundColor: colors[fill] }]}
      >
        <View style={[styles.face, { borderColor: `${colors[content]}33` }]}>
          {icon ? (
            <Icon icon={icon} color={content} size={ICON_SIZE} />
          ) : (
            <ActivityIndicator
              testID="open-spinner"
              aria-hidden
              size="large"
              color={colors[content]}
              style={styles.spinner}
            />
          )}
          <AppText variant="heading" color={content} isCentered maxFontSizeMultiplier={1.25}>
            {label}
          </AppText>
        </View>
      </TouchableRipple>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { alignSelf: 'center', padding: SPACING.small + SPACING.tiny, borderRadius: RADIUS.round },
  button: { padding: SPACING.small, borderRadius: RADIUS.round },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    borderRadius: RADIUS.round,
    borderWidth: 1,
  },
  spinner: { height: ICON_SIZE },
});
