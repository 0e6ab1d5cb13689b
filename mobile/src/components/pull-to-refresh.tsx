import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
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
  const refresh = useMutation({ mutationFn: () => onRefresh() });
  return (
    <RefreshControl
      {...controlProps}
      refreshing={refresh.isPending && isOnline}
      onRefresh={() => refresh.mutate()}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
