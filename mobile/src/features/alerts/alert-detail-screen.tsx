import type { ReactNode } from 'react';
import { goBack, Header } from '../../components/header';

export function AlertDetailScreen(): ReactNode {
  return <Header title="Alert" onBack={goBack} />;
}
