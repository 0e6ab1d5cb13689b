import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { SectionList, type SectionListProps, StyleSheet, View } from 'react-native';
import { PullToRefresh } from '../../components/pull-to-refresh';
import { SearchField } from '../../components/search-field';
import { QueryFallback } from '../../components/states';
import { SPACING } from '../../theme';
import { NoMatches } from './no-matches';

/** The number of viewport heights that stay mounted. */
const WINDOW_SIZE = 7;

export interface ListSection<Item> {
  key: string;
  title: string;
  data: Item[];
}

/** Drops the empty sections, and appends each other's row count to its title. */
export function prepareSections<Item>(sections: ListSection<Item>[]): ListSection<Item>[] {
  return sections
    .filter(({ data }) => data.length > 0)
    .map((section) => ({ ...section, title: `${section.title} · ${section.data.length.toLocaleString('en')}` }));
}

interface SearchableListProps<Item> extends SectionListProps<Item, ListSection<Item>> {
  query: UseQueryResult;
  searchLabel: string;
  searchPlaceholder: string;
  searchText: string;
  onSearch: (searchText: string) => void;
  /** Shown when there is nothing to search. */
  emptyState?: ReactElement;
}

/** A virtualised list below a search field, with its loading, error, offline and empty states. */
export function SearchableList<Item>({
  query,
  searchLabel,
  searchPlaceholder,
  searchText,
  onSearch,
  emptyState,
  ...listProps
}: SearchableListProps<Item>): ReactNode {
  const listRef = useRef<SectionList<Item, ListSection<Item>>>(null);
  const loadedEmptyState = searchText ? <NoMatches /> : emptyState;

  function changeSearchText(text: string): void {
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
    onSearch(text);
  }

  return (
    <>
      {(searchText !== '' || listProps.sections.length > 0) && (
        <View style={styles.search}>
          <SearchField
            label={searchLabel}
            placeholder={searchPlaceholder}
            value={searchText}
            onChangeText={changeSearchText}
          />
        </View>
      )}
      <SectionList
        {...listProps}
        ref={listRef}
        tabIndex={0}
        windowSize={WINDOW_SIZE}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        refreshControl={<PullToRefresh onRefresh={query.refetch} />}
        ListEmptyComponent={query.data ? loadedEmptyState : <QueryFallback query={query} />}
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.medium, paddingBottom: SPACING.small },
  list: { flexGrow: 1, paddingBottom: SPACING.small },
});
