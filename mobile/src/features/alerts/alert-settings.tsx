import type { ReactNode } from 'react';
import type { MembershipProps } from '../units/unit-scope';

/** The Alerts section of Settings. */
export function AlertSettings(_props: MembershipProps): ReactNode {
  return null;
}
