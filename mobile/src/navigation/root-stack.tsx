import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useAppChannel } from '../api/use-app-channel';
import { useMembershipSync } from '../features/units/use-membership-sync';
import { useAccountStage } from './use-account-stage';

const START_SCREEN_OPTIONS = { animation: 'none' } as const;

/** A route that is not listed here is open to everyone. When a guard removes every open screen, `index` takes over. */
export function RootStack(): ReactNode {
  const stage = useAccountStage();
  useMembershipSync();
  useAppChannel();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" options={START_SCREEN_OPTIONS} />
      <Stack.Protected guard={stage === 'signed_out'}>
        <Stack.Screen name="welcome" options={START_SCREEN_OPTIONS} />
        <Stack.Screen name="register" />
        <Stack.Screen name="forgot-password" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'unlinked'}>
        <Stack.Screen name="link" options={START_SCREEN_OPTIONS} />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'waiting'}>
        <Stack.Screen name="waiting" options={START_SCREEN_OPTIONS} />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'member'}>
        <Stack.Screen name="(tabs)" options={START_SCREEN_OPTIONS} />
        <Stack.Screen name="alert/[eventId]" />
        <Stack.Screen name="request/[unitId]" />
        <Stack.Screen name="rename-unit" />
      </Stack.Protected>
      <Stack.Protected guard={stage !== 'signed_out' && stage !== 'loading'}>
        <Stack.Screen name="link-another" />
        <Stack.Screen name="link-details" />
        <Stack.Screen name="account" />
        <Stack.Screen name="display-name" />
        <Stack.Screen name="change-password" />
        <Stack.Screen name="delete-account" />
      </Stack.Protected>
    </Stack>
  );
}
