import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, useTheme } from '../theme';
import { AppText } from './app-text';

interface SectionHeadingProps {
  title: string;
}

/** The heading of a group of list rows. Opaque, so that it can stick to the top of a list. */
export function SectionHeading({ title }: SectionHeadingProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.heading, { backgroundColor: colors.background }]}>
      <AppText role="heading" aria-level={2} variant="label" color="textSecondary">
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.medium, paddingVertical: SPACING.small },
});
