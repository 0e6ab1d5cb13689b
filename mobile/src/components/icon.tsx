import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Colors } from '../colors';
import { getTint, RADIUS, type Tone, useTheme } from '../theme';

interface IconProps {
  icon: LucideIcon;
  color?: keyof Colors;
  size?: number;
}

/** A decorative icon: the text beside it, or its control's label, carries the meaning. */
export function Icon({ icon: Glyph, color = 'textSecondary', size = 20 }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'primary', size = 40 }: IconCircleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: getTint(colors[tone]) }]}>
      <Icon icon={icon} color={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADIUS.round, alignItems: 'center', justifyContent: 'center' },
});
