import type { ReactNode } from 'react';
import { Header } from '../../components/header';
import type { MembershipProps } from '../units/unit-scope';

export function MembersScreen({ membership }: MembershipProps): ReactNode {
  return <Header title="Members" subtitle={membership.unit.label} />;
}
