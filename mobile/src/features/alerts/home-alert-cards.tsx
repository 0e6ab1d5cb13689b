import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AttentionCard } from '../../components/attention-card';
import { formatDayAndTime } from '../../format';
import { describeEvent } from '../history/describe-event';
import type { MembershipProps } from '../units/unit-scope';
import { useUnitSummary } from '../units/use-unit-summary';
import { getAlertHref } from './alert-href';

export function HomeAlertCards({ membership }: MembershipProps): ReactNode {
  const alert = useUnitSummary(membership.unitId).data?.unacknowledgedAlert;
  if (!alert) return null;
  const { icon, title } = describeEvent(alert);
  return (
    <AttentionCard
      icon={icon}
      tone="error"
      title={title}
      subtitle={formatDayAndTime(alert.occurredAt)}
      onPress={() => router.push(getAlertHref(alert.unitId, alert.id))}
    />
  );
}
