import type { UseQueryResult } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { describeError } from '../api/api-error';
import { useIsOnline } from '../api/connectivity';
import { SPACING, type Tone, useTheme } from '../theme';
import { AppText } from './app-text';
import { Button } from './button';
import { IconCircle } from './icon';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone = 'textSecondary', title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <IconCircle icon={icon} tone={tone} size={72} />
      <View style={styles.lines}>
        <AppText role="heading" aria-level={2} variant="heading" isCentered>
          {title}
        </AppText>
        {message ? (
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

export function LoadingState(): ReactNode {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} style={styles.state} />;
}

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch: () => unknown };
}

/** The offline, error or loading state of a query that has no data. */
export function QueryFallback({ query }: QueryFallbackProps): ReactNode {
  const isOnline = useIsOnline();
  if (!isOnline)
    return <EmptyState icon={CloudOff} title="No connection" message="This will load as soon as you're back online." />;
  if (!query.error) return <LoadingState />;
  return (
    <EmptyState icon={CircleAlert} tone="error" title="Couldn't load this" message={describeError(query.error)}>
      <Button label="Try again" variant="outlined" isLoading={query.isFetching} onPress={query.refetch} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.medium, padding: SPACING.medium },
  lines: { alignSelf: 'stretch', gap: SPACING.small },
});
