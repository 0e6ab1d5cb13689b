import type { ReactNode } from 'react';
import { goBack } from '../components/header';
import { LinkDeviceScreen } from '../features/linking/link-device-screen';

export default function LinkAnotherRoute(): ReactNode {
  return <LinkDeviceScreen onBack={goBack} />;
}
