import type { ReactNode } from 'react';
import { Header } from '../../components/header';
import type { MembershipProps } from '../units/unit-scope';

export function TagsScreen({ membership }: MembershipProps): ReactNode {
  return <Header title="Tags" subtitle={membership.unit.label} />;
}
