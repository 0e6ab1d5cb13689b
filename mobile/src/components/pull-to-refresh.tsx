import { type ReactNode, useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { useIsOnline } from '../api/connectivity';
import { useTheme } from '../theme';
import { RefreshControl } from './refresh-control';

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing'> {
  onRefresh: () => Promise<unknown>;
}

/** A list's `refreshControl`. It spins until `onRefresh` settles, and not for background refetches. */
export function PullToRefresh({ onRefresh, ...controlProps }: PullToRefreshProps): ReactNode {
  const { colors } = useTheme();
  // A refetch waits while the app is offline.
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    // React Native retracts the native spinner unless `refreshing` is true in the render that the gesture causes.
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      {...controlProps}
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
