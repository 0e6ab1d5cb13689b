import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { AppText } from './app-text';

interface FactRowProps {
  name: string;
  value: string;
}

/** A name and its value, for a `RowGroup`. A long value moves below the name. */
export function FactRow({ name, value }: FactRowProps): ReactNode {
  return (
    <View accessible style={styles.row}>
      <AppText color="textSecondary">{name}</AppText>
      <AppText>{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.medium,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small + SPACING.tiny,
  },
});
