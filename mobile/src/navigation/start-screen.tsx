import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '../components/screen';
import { QueryFallback } from '../components/states';
import { useMe } from '../features/units/use-me';
import { useAccountStage } from './use-account-stage';

const START_PATHS = { signed_out: '/welcome', unlinked: '/link', waiting: '/waiting', member: '/home' } as const;

export function StartScreen(): ReactNode {
  const stage = useAccountStage();
  const meQuery = useMe();
  if (stage !== 'loading') return <Redirect href={START_PATHS[stage]} />;
  return (
    <Screen>
      <QueryFallback query={meQuery} />
    </Screen>
  );
}
