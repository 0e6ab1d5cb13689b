import { type ReactNode, useRef, useState } from 'react';
import {
  ActivityIndicator,
  type GestureResponderEvent,
  type RefreshControlProps,
  StyleSheet,
  View,
} from 'react-native';

const TRIGGER_DISTANCE = 56;

function getTouchY(event: GestureResponderEvent): number {
  return event.nativeEvent.changedTouches[0]?.pageY ?? 0;
}

/** react-native-web's RefreshControl ignores the gesture. This one wraps the scroll view and follows the touch. */
export function RefreshControl({ children, refreshing, onRefresh, tintColor }: RefreshControlProps): ReactNode {
  const startYRef = useRef<number | null>(null);
  const [pullDistance, setPullDistance] = useState(0);

  function startPull(event: GestureResponderEvent): void {
    const scrollElement = (event.currentTarget as unknown as HTMLElement).lastElementChild;
    startYRef.current = scrollElement?.scrollTop === 0 ? getTouchY(event) : null;
  }

  function getPullDistance(event: GestureResponderEvent): number {
    if (startYRef.current === null) return 0;
    return Math.min(TRIGGER_DISTANCE, Math.max(0, (getTouchY(event) - startYRef.current) / 2));
  }

  function endPull(event: GestureResponderEvent): void {
    if (getPullDistance(event) === TRIGGER_DISTANCE) onRefresh?.();
    setPullDistance(0);
  }

  const height = refreshing ? TRIGGER_DISTANCE : pullDistance;
  return (
    <View
      style={styles.container}
      onTouchStart={startPull}
      onTouchMove={(event) => setPullDistance(getPullDistance(event))}
      onTouchEnd={endPull}
      onTouchCancel={() => setPullDistance(0)}
    >
      {height > 0 && (
        <ActivityIndicator
          aria-label="Refreshing"
          color={tintColor}
          style={{ height, opacity: height / TRIGGER_DISTANCE }}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
