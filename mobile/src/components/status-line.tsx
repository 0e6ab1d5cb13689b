import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type Tone } from '../theme';
import { AppText } from './app-text';
import { Icon } from './icon';

interface StatusLineProps {
  icon: LucideIcon;
  tone?: Tone;
  text: string;
}

export function StatusLine({ icon, tone = 'textSecondary', text }: StatusLineProps): ReactNode {
  return (
    <View style={styles.line}>
      <Icon icon={icon} color={tone} size={16} />
      <AppText variant={tone === 'textSecondary' ? 'caption' : 'label'} color={tone}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small, maxWidth: '100%' },
});
