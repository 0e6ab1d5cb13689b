import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { SPACING, type Tone } from '../theme';
import { AppText } from './app-text';
import { Icon, IconCircle } from './icon';

/** Below this window width per unit of font scale, the icon gives way so that words need not break. */
const MIN_SCALED_WIDTH_FOR_ICON = 200;

export function useHasRoomForIcon(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_SCALED_WIDTH_FOR_ICON;
}

interface ListRowProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  subtitle?: string;
  /** Shown at the end of the title's line, or below it when the line is full. */
  time?: string;
  /** Shown at the end of the row. Put a control here only in a row without `onPress`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Further lines below the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  icon,
  tone,
  title,
  subtitle,
  time,
  trailing,
  hasChevron,
  children,
  onPress,
  isDisabled,
}: ListRowProps): ReactNode {
  const hasRoomForIcon = useHasRoomForIcon();
  const content = (
    <View style={[styles.row, isDisabled && styles.disabled]}>
      {hasRoomForIcon && <IconCircle icon={icon} tone={tone} />}
      <View style={styles.lines}>
        <View style={styles.titleLine}>
          <AppText variant="strong">{title}</AppText>
          {time ? (
            <AppText variant="caption" color="textSecondary">
              {time}
            </AppText>
          ) : null}
        </View>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} />}
    </View>
  );
  if (!onPress) return content;
  return (
    <TouchableRipple role="button" disabled={isDisabled} onPress={() => onPress()}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    minHeight: 64,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
  },
  lines: { flex: 1, paddingVertical: SPACING.tiny },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
  disabled: { opacity: 0.45 },
});
