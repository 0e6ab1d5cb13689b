import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { describeError } from '../api/api-error';
import { Button } from '../components/button';
import { EmptyState } from '../components/states';
import { ThemeContext, useSystemTheme } from '../theme';

/** Replaces the app after an error during rendering. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const theme = useSystemTheme();
  return (
    <ThemeContext value={theme}>
      <View style={{ flex: 1, backgroundColor: theme.colors.background }}>
        <EmptyState
          icon={CircleAlert}
          tone="error"
          title={describeError(error)}
          message="Your tag still opens the door."
        >
          <Button label="Try again" onPress={retry} />
        </EmptyState>
      </View>
    </ThemeContext>
  );
}
