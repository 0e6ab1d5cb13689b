import type { OwnMembership } from '@foyerkey/protocol';
import type { ComponentType, ReactNode } from 'react';
import { useSelectedMembership } from './use-me';

export interface MembershipProps {
  membership: OwnMembership;
}

/** Creates a route for the selected unit. `Screen` remounts when the unit changes, so no state crosses units. */
export function createUnitRoute(Screen: ComponentType<MembershipProps>): () => ReactNode {
  return function UnitRoute(): ReactNode {
    const membership = useSelectedMembership();
    return membership && <Screen key={membership.unitId} membership={membership} />;
  };
}
