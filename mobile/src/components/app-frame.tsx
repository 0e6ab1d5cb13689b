import { createContext, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from './offline-banner';

/** The distance from the top of the window to the top of a screen, which keyboard avoidance needs. */
export const ContentOffsetContext = createContext(0);

interface AppFrameProps {
  children: ReactNode;
}

/** Keeps every screen below the status bar and the offline banner. */
export function AppFrame({ children }: AppFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [contentOffset, setContentOffset] = useState(insets.top);
  return (
    <View role="main" style={[styles.fill, { paddingTop: insets.top }]}>
      <OfflineBanner />
      <View style={styles.fill} onLayout={({ nativeEvent }) => setContentOffset(nativeEvent.layout.y)}>
        <ContentOffsetContext value={contentOffset}>{children}</ContentOffsetContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
