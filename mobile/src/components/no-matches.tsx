import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyState } from './states';

export function NoMatches(): ReactNode {
  return <EmptyState icon={SearchX} title="No matches" message="Check the spelling, or try fewer words." />;
}
