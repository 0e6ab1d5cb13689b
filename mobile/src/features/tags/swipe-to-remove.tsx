import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/app-text';
import { Icon } from '../../components/icon';
import { SPACING, useTheme } from '../../theme';

interface SwipeToRemoveProps {
  children: ReactNode;
  isDisabled: boolean;
  onSwipe: () => void;
  /** Called with true when a drag starts, and with false once the row is back in place. */
  onDragChange: (isDragging: boolean) => void;
}

/** The row springs back after the swipe, since removal is confirmed first. Screen readers use the row's own button. */
export function SwipeToRemove({ children, isDisabled, onSwipe, onDragChange }: SwipeToRemoveProps): ReactNode {
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleSwipe(): void {
    swipeableRef.current?.close();
    onSwipe();
  }

  function renderAction(): ReactNode {
    return (
      <View aria-hidden style={[styles.action, { backgroundColor: colors.error }]}>
        <Icon icon={Trash2} color="onPrimary" />
        <AppText variant="label" color="onPrimary">
          Remove
        </AppText>
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={!isDisabled}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => onDragChange(true)}
      onSwipeableClose={() => onDragChange(false)}
      onSwipeableWillOpen={handleSwipe}
      childrenContainerStyle={{ backgroundColor: colors.background }}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'center', justifyContent: 'center', gap: SPACING.tiny, paddingHorizontal: SPACING.large },
});
