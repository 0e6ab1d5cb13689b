import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { startConnectivityMonitor } from '../api/connectivity';
import { restoreQueryCache, startQueryPersistence } from '../api/query-persistence';
import { useSessionStore } from '../api/session-store';
import { useEnrolmentStore } from '../features/tags/enrolment/enrolment-store';
import { useUnitStore } from '../features/units/unit-store';

async function restoreStoredState(): Promise<void> {
  await Promise.all([
    useSessionStore.persist.rehydrate(),
    useUnitStore.persist.rehydrate(),
    useEnrolmentStore.persist.rehydrate(),
  ]);
  await restoreQueryCache();
}

/** Starts the app's background work. Returns true once the stored state is restored, which awaits no request. */
export function useAppStart(): boolean {
  const [isRestored, setIsRestored] = useState(false);
  useEffect(startConnectivityMonitor, []);
  useEffect(startQueryPersistence, []);
  useEffect(() => {
    void restoreStoredState().then(() => {
      setIsRestored(true);
      SplashScreen.hide();
    });
  }, []);
  return isRestored;
}
