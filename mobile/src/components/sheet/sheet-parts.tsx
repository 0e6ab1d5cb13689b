// The library's own background and handle have the role `adjustable`, and neither has a value to adjust.
import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { RADIUS, SPACING, useTheme } from '../../theme';

export const SHEET_TITLE_ID = 'sheet-title';
/** `animatedIndex` runs from -1, closed, to 0, open. */
const OPEN_INDEX_THRESHOLD = -0.01;

/** Takes a hardware keyboard's focus from the control that opened the sheet. */
function focusView(view: View | null): void {
  view?.focus();
}

export function SheetContainer({ children }: PropsWithChildren): ReactNode {
  return (
    <View
      ref={focusView}
      role="dialog"
      aria-modal
      aria-labelledby={SHEET_TITLE_ID}
      tabIndex={-1}
      style={styles.container}
    >
      {children}
    </View>
  );
}

interface SheetBackdropProps extends BottomSheetBackdropProps {
  onPress: () => void;
}

/** Unlike the library's backdrop, it leaves the decision to close to `onPress`. */
export function SheetBackdrop({ animatedIndex, style, onPress }: SheetBackdropProps): ReactNode {
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: clamp(animatedIndex.value + 1, 0, 1) }));
  return (
    <Animated.View
      style={[style, { backgroundColor: colors.backdrop }, fadeStyle]}
      // The second half of a double tap arrives while the sheet is still opening.
      onStartShouldSetResponder={() => animatedIndex.value > OPEN_INDEX_THRESHOLD}
      onResponderRelease={onPress}
    />
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

export function SheetHandle(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.outline }]} />;
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, outlineStyle: 'solid', outlineWidth: 0 },
  background: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  handle: {
    alignSelf: 'center',
    width: SPACING.huge,
    height: SPACING.tiny,
    marginTop: SPACING.small,
    borderRadius: RADIUS.round,
  },
});
