import type { ReactNode } from 'react';
import { SettingsButton } from '../settings/settings-button';
import { isRequest } from '../units/memberships';
import { UnitSelector } from '../units/unit-selector';
import { useResolvedMembership } from '../units/use-me';
import { RequestView } from './request-view';

/** The start screen of a user who has requests and no approved membership. */
export function WaitingScreen(): ReactNode {
  const membership = useResolvedMembership();
  if (!membership || !isRequest(membership)) return null;
  return (
    <RequestView
      membership={membership}
      header={<UnitSelector membership={membership} action={<SettingsButton />} />}
    />
  );
}
