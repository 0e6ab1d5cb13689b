import { type DoorEvent, type EventDetail, isAlertType } from '@foyerkey/protocol';
import { isSameDay } from 'date-fns/isSameDay';
import { useLocalSearchParams } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import Check from 'lucide-react-native/icons/check';
import History from 'lucide-react-native/icons/history';
import { type ReactNode, useEffect } from 'react';
import { isRefusal } from '../../api/api-error';
import { Button } from '../../components/button';
import { goBack, Header } from '../../components/header';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { EmptyState, QueryFallback } from '../../components/states';
import { formatDayAndTime, formatTime } from '../../format';
import { EventRow } from '../history/event-row';
import type { MembershipProps } from '../units/unit-scope';
import { selectUnit } from '../units/unit-store';
import { dismissBanner, getAlertGroupId } from './alert-banner-store';
import { AlertHeadline } from './alert-headline';
import { AlertStatusRows } from './alert-status-rows';
import { showTab } from './show-tab';
import { useAcknowledgement, useAlertDetail } from './use-alert-detail';
import { useApprovedMembership } from './use-approved-memberships';

const HEADER = <Header title="Alert" onBack={goBack} />;

/** Seconds show whether the door opened just too late after a tag. Another day than the alert's is named. */
function formatPrecedingTime({ occurredAt }: DoorEvent, alert: DoorEvent): string {
  return isSameDay(occurredAt, alert.occurredAt) ? formatTime(occurredAt, 'second') : formatDayAndTime(occurredAt);
}

interface AlertViewProps extends MembershipProps {
  detail: EventDetail;
}

function AlertView({ detail, membership }: AlertViewProps): ReactNode {
  const { event, precedingEvents } = detail;
  const { mutate, isPending, isDisabled } = useAcknowledgement(event);
  const alertGroupId = getAlertGroupId(event);
  useEffect(() => dismissBanner(alertGroupId), [alertGroupId]);

  function showHistory(): void {
    selectUnit(event.unitId);
    showTab('/history');
  }

  const footer = !event.acknowledgedAt && (
    <Button label="I've checked the door" icon={Check} isLoading={isPending} isDisabled={isDisabled} onPress={mutate} />
  );
  return (
    <Screen header={HEADER} footer={footer}>
      <AlertHeadline event={event} unitLabel={membership.unit.label} />
      <AlertStatusRows detail={detail} membership={membership} />
      <Button label="View History" icon={History} variant="outlined" onPress={showHistory} />
      {precedingEvents.length > 0 && (
        <Section title="Before this alert">
          {precedingEvents.map((precedingEvent) => (
            <EventRow
              key={precedingEvent.id}
              event={precedingEvent}
              time={formatPrecedingTime(precedingEvent, event)}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}

function UnavailableAlert(): ReactNode {
  return (
    <Screen header={HEADER}>
      <EmptyState icon={BellOff} title="This alert isn't available" message="It doesn't belong to any of your units.">
        <Button label="Go to Home" variant="outlined" onPress={() => showTab('/home')} />
      </EmptyState>
    </Screen>
  );
}

interface AlertLoaderProps extends MembershipProps {
  eventId: string;
}

function AlertLoader({ eventId, membership }: AlertLoaderProps): ReactNode {
  const query = useAlertDetail(membership.unitId, eventId);
  const { data: detail, error } = query;
  useEffect(() => dismissBanner(eventId), [eventId]);

  if (isRefusal(error)) return <UnavailableAlert />;
  if (!detail)
    return (
      <Screen header={HEADER}>
        <QueryFallback query={query} />
      </Screen>
    );
  // A link can name any event, under any unit.
  if (!isAlertType(detail.event.type) || detail.event.unitId !== membership.unitId) return <UnavailableAlert />;
  return <AlertView detail={detail} membership={membership} />;
}

export function AlertDetailScreen(): ReactNode {
  const { eventId, unitId } = useLocalSearchParams<{ eventId: string; unitId?: string }>();
  const membership = useApprovedMembership(unitId);
  return membership ? <AlertLoader eventId={eventId} membership={membership} /> : <UnavailableAlert />;
}
