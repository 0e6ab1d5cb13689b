import { noop, type UseQueryResult } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, useCallback, useRef } from 'react';
import { SectionList, type SectionListProps, StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { NoMatches } from './no-matches';
import { PullToRefresh } from './pull-to-refresh';
import { SearchField } from './search-field';
import { QueryFallback } from './states';

/** The number of viewport heights that stay mounted. */
const WINDOW_SIZE = 7;

/** Scrolls the enclosing list until `row` ends inside it, but never past the start of `row`. */
export const RevealRowContext = createContext<(row: View) => void>(noop);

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
  const viewportRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const loadedEmptyState = searchText ? <NoMatches /> : emptyState;

  const revealRow = useCallback((row: View): void => {
    viewportRef.current?.measureInWindow((_x, viewportY, _width, viewportHeight) =>
      row.measureInWindow((_rowX, rowY, _rowWidth, rowHeight) => {
        const distance = rowY - viewportY - Math.max(0, viewportHeight - rowHeight);
        if (distance > 0) listRef.current?.getScrollResponder()?.scrollTo({ y: scrollOffsetRef.current + distance });
      }),
    );
  }, []);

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
      <View ref={viewportRef} collapsable={false} style={styles.viewport}>
        <RevealRowContext value={revealRow}>
          <SectionList
            {...listProps}
            ref={listRef}
            tabIndex={0}
            windowSize={WINDOW_SIZE}
            stickySectionHeadersEnabled={false}
            keyboardShouldPersistTaps="handled"
            refreshControl={<PullToRefresh onRefresh={query.refetch} />}
            ListEmptyComponent={query.data ? loadedEmptyState : <QueryFallback query={query} />}
            onScroll={({ nativeEvent }) => {
              scrollOffsetRef.current = nativeEvent.contentOffset.y;
            }}
            contentContainerStyle={styles.list}
          />
        </RevealRowContext>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.medium, paddingBottom: SPACING.small },
  viewport: { flex: 1 },
  list: { flexGrow: 1, paddingBottom: SPACING.small },
});
