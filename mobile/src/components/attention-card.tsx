import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { type Tone, useTheme } from '../theme';
import { RowGroup } from './card';
import { ListRow } from './list-row';

interface AttentionCardProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  subtitle?: string;
  onPress?: () => void;
}

/** Something that needs the user's attention, and the way to it. */
export function AttentionCard({ tone = 'primary', ...rowProps }: AttentionCardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <RowGroup style={{ borderColor: `${colors[tone]}80` }}>
      <ListRow {...rowProps} tone={tone} hasChevron={Boolean(rowProps.onPress)} />
    </RowGroup>
  );
}
