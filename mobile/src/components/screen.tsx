import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { type ReactNode, use } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../theme';
import { ContentOffsetContext } from './app-frame';
import { PullToRefresh } from './pull-to-refresh';
import { ScreenFooter } from './screen-footer';

interface ScreenProps {
  header?: ReactNode;
  children: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls by itself; it then gets no padding. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
}

export function Screen({ header, children, footer, isScrollable = true, onRefresh }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <View style={[styles.fill, !hasTabBar && { paddingBottom: insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={use(ContentOffsetContext)} style={styles.fill}>
        {header}
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <ScreenFooter>{footer}</ScreenFooter>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.medium, padding: SPACING.medium, paddingTop: SPACING.small },
});
