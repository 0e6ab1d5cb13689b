import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { AttentionCard } from '../../components/attention-card';
import { formatDayAndTime } from '../../format';
import { describeEvent } from '../history/describe-event';
import type { MembershipProps } from '../units/unit-scope';
import { useUnitSummary } from '../units/use-unit-summary';
import { AlertBanner } from './alert-banner';
import { getAlertGroupId } from './alert-banner-store';
import { getAlertHref } from './alert-href';
import { PermissionCard } from './permission-card';
import { useApprovedMemberships } from './use-approved-memberships';
import { useCurrentBanner } from './use-current-banner';

interface AlertCardProps extends MembershipProps {
  hasUnitLabel: boolean;
}

function AlertCard({ membership: { unit }, hasUnitLabel }: AlertCardProps): ReactNode {
  const alert = useUnitSummary(unit.id).data?.unacknowledgedAlert;
  const bannerEventId = useCurrentBanner()?.eventId;
  // The card takes over from the banner, so that the two never say the same thing side by side.
  if (!alert || getAlertGroupId(alert) === bannerEventId) return null;
  const { icon, title } = describeEvent(alert);
  const time = formatDayAndTime(alert.occurredAt);
  return (
    <AttentionCard
      icon={icon}
      tone="error"
      title={title}
      subtitle={hasUnitLabel ? `${unit.label} · ${time}` : time}
      onPress={() => router.push(getAlertHref(unit.id, alert.id))}
    />
  );
}

/** A new alert's banner, then the unacknowledged alert of each of the user's units, the selected one first. */
export function HomeAlertCards({ membership: selected }: MembershipProps): ReactNode {
  const others = useApprovedMemberships().filter(({ id }) => id !== selected.id);
  const banner = useCurrentBanner();
  const isFocused = useIsFocused();
  return (
    <>
      {isFocused && banner && <AlertBanner {...banner} />}
      {[selected, ...others].map((membership) => (
        <AlertCard key={membership.id} membership={membership} hasUnitLabel={others.length > 0} />
      ))}
      <PermissionCard />
    </>
  );
}
