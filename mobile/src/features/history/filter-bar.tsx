import { EVENT_FILTERS, type EventFilter } from '@foyerkey/protocol';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from '../../components/app-text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from '../../theme';

const FILTER_LABELS: Record<EventFilter, string> = { all: 'All', opens: 'Opens', denied: 'Denied', alerts: 'Alerts' };

interface FilterBarProps {
  selectedFilter: EventFilter;
  onSelect: (filter: EventFilter) => void;
}

export function FilterBar({ selectedFilter, onSelect }: FilterBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label="Filter events"
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      {EVENT_FILTERS.map((filter) => {
        const isSelected = filter === selectedFilter;
        return (
          <TouchableRipple
            key={filter}
            role="radio"
            aria-checked={isSelected}
            borderless
            onPress={() => onSelect(filter)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}>
              <AppText variant="label" color={isSelected ? 'onPrimary' : 'textSecondary'}>
                {FILTER_LABELS[filter]}
              </AppText>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: SPACING.medium,
    marginBottom: SPACING.small,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  target: { flexGrow: 1, minWidth: 64, minHeight: MIN_TOUCH_SIZE, padding: SPACING.tiny, borderRadius: RADIUS.control },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.small,
    borderRadius: RADIUS.control - SPACING.tiny,
  },
});
