import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../api/connectivity';
import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { SPACING } from '../../theme';

interface HistoryFooterProps {
  query: UseInfiniteQueryResult;
}

/** Scrolling loads the next page by itself. The button remains for screen readers and after a failure. */
export function HistoryFooter({ query }: HistoryFooterProps): ReactNode {
  const isOnline = useIsOnline();
  if (!query.hasNextPage) return null;
  if (isOnline)
    return (
      <Button
        label="Load older events"
        variant="text"
        isLoading={query.isFetching}
        onPress={query.fetchNextPage}
        style={styles.footer}
      />
    );
  return (
    <AppText variant="caption" color="textSecondary" isCentered style={styles.footer}>
      Older events will load when you're back online.
    </AppText>
  );
}

const styles = StyleSheet.create({
  footer: { margin: SPACING.medium },
});
