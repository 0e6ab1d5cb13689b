import { type DoorEvent, type EventFilter, isAlertType } from '@foyerkey/protocol';
import { router, useIsFocused } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { type ReactNode, useCallback, useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { useIsOnline } from '../../api/connectivity';
import { Header } from '../../components/header';
import { PullToRefresh } from '../../components/pull-to-refresh';
import { Screen } from '../../components/screen';
import { SectionHeading } from '../../components/section-heading';
import { EmptyState, QueryFallback } from '../../components/states';
import { getAlertHref } from '../alerts/alert-href';
import type { MembershipProps } from '../units/unit-scope';
import { EventDialog } from './event-dialog';
import { EventRow } from './event-row';
import { FilterBar } from './filter-bar';
import { groupByDay } from './group-by-day';
import { HistoryFooter } from './history-footer';
import { useHistory } from './use-history';

const EMPTY_MESSAGES: Record<EventFilter, string> = {
  all: 'What happens at the door will appear here.',
  opens: 'Each opening by phone or tag will appear here.',
  denied: 'Tags that the door refuses will appear here.',
  alerts: 'Unauthorised entries, outages and a door left open will appear here.',
};

export function HistoryScreen({ membership: { unit } }: MembershipProps): ReactNode {
  const [filter, setFilter] = useState<EventFilter>('all');
  const [detailEvent, setDetailEvent] = useState<DoorEvent | null>(null);
  const { query, events } = useHistory(unit.id, filter, useIsFocused());
  const isOnline = useIsOnline();
  const canLoadMore = isOnline && query.hasNextPage && !query.isFetching && !query.isFetchNextPageError;

  const showEvent = useCallback(
    (event: DoorEvent): void => {
      // Alert detail needs the server; the dialog needs only the stored event.
      if (isOnline && isAlertType(event.type)) router.push(getAlertHref(event.unitId, event.id));
      else setDetailEvent(event);
    },
    [isOnline],
  );

  return (
    <Screen
      header={<Header title="History" subtitle={isOnline ? unit.label : `Saved copy · ${unit.label}`} />}
      isScrollable={false}
    >
      <FilterBar selectedFilter={filter} onSelect={setFilter} />
      <SectionList
        key={filter}
        testID="history-list"
        sections={groupByDay(events ?? [])}
        renderItem={({ item }) => <EventRow event={item} onPress={showEvent} />}
        renderSectionHeader={({ section }) => <SectionHeading title={section.key} />}
        stickySectionHeadersEnabled
        initialNumToRender={15}
        onEndReached={canLoadMore ? () => query.fetchNextPage() : undefined}
        refreshControl={<PullToRefresh onRefresh={query.refetch} />}
        ListEmptyComponent={
          events ? (
            <EmptyState icon={History} title="No events yet." message={EMPTY_MESSAGES[filter]} />
          ) : (
            <QueryFallback query={query} />
          )
        }
        ListFooterComponent={<HistoryFooter query={query} />}
        contentContainerStyle={styles.list}
      />
      {detailEvent && <EventDialog event={detailEvent} unitLabel={unit.label} onDismiss={() => setDetailEvent(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
});
