import { Children, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { SPACING } from '../theme';

interface ButtonRowProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Buttons side by side, or stacked when their labels do not fit. */
export function ButtonRow({ children, style }: ButtonRowProps): ReactNode {
  return (
    <View style={[styles.row, style]}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  cell: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
