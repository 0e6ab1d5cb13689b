import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { MIN_TOUCH_SIZE, SPACING } from '../theme';
import { AppText } from './app-text';
import { Icon } from './icon';

interface CollapsibleHeadingProps {
  title: string;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

export function CollapsibleHeading({ title, isExpanded, onChange }: CollapsibleHeadingProps): ReactNode {
  return (
    <TouchableRipple role="button" aria-expanded={isExpanded} onPress={() => onChange(!isExpanded)}>
      <View style={styles.heading}>
        <AppText variant="label" color="textSecondary">
          {title}
        </AppText>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.medium,
  },
});
