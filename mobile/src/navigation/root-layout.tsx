import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { queryClient } from '../api/query-client';
import { AppFrame } from '../components/app-frame';
import { ToastHost } from '../components/toast-host';
import { AlertHost } from '../features/alerts/alert-host';
import { LostAccessDialog } from '../features/units/lost-access-dialog';
import { MAX_CONTENT_WIDTH, ThemeContext, useSystemTheme } from '../theme';
import { RootStack } from './root-stack';
import { useAppStart } from './use-app-start';

export function RootLayout(): ReactNode {
  const theme = useSystemTheme();
  if (!useAppStart()) return null;
  return (
    <ThemeContext value={theme}>
      <GestureHandlerRootView style={[styles.window, { backgroundColor: theme.colors.background }]}>
        <QueryClientProvider client={queryClient}>
          <PaperProvider theme={theme.paper}>
            <ThemeProvider value={theme.router}>
              <View style={styles.column}>
                <BottomSheetModalProvider>
                  <AppFrame>
                    <RootStack />
                  </AppFrame>
                </BottomSheetModalProvider>
                <AlertHost />
                <ToastHost />
                <LostAccessDialog />
              </View>
              <StatusBar style="auto" />
            </ThemeProvider>
          </PaperProvider>
        </QueryClientProvider>
      </GestureHandlerRootView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
