// Must load before React Native, or Fast Refresh does not work on the web.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { type AppServices, ServicesContext } from './services';

export function registerApp(services: AppServices): void {
  function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={require.context('./app', true, /\.tsx$/)} />
      </ServicesContext>
    );
  }

  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(App);
}
