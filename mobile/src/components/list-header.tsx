import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useIsOnline } from '../api/connectivity';
import { Header } from './header';

interface ListHeaderProps {
  title: string;
  unitLabel: string;
  query: UseQueryResult;
}

/** A screen header that says when the list below it cannot be kept current. */
export function ListHeader({ title, unitLabel, query }: ListHeaderProps): ReactNode {
  const isCurrent = useIsOnline() && !query.isError;
  return <Header title={title} subtitle={query.data && !isCurrent ? `Saved copy · ${unitLabel}` : unitLabel} />;
}
