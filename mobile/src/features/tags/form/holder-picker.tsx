import type { Member } from '@foyerkey/protocol';
import { BottomSheetFlatList, type BottomSheetFlatListMethods } from '@gorhom/bottom-sheet';
import Check from 'lucide-react-native/icons/check';
import User from 'lucide-react-native/icons/user';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../../components/icon';
import { ListRow } from '../../../components/list-row';
import { NoMatches } from '../../../components/no-matches';
import { SearchField } from '../../../components/search-field';
import { SheetHeader } from '../../../components/sheet/sheet-page';
import { SheetTextInput } from '../../../components/sheet/sheet-text-input';
import { QueryFallback } from '../../../components/states';
import { SPACING, useTheme } from '../../../theme';
import { formatApartment } from '../../members/apartment-number';
import { searchMembers } from '../../members/member-directory';
import { useMemberDirectory } from '../../members/use-member-directory';
import type { Holder } from './tag-fields';

interface HolderPickerProps {
  unitId: string;
  selectedHolder: Holder | null;
  onSelect: (holder: Holder | null) => void;
  onBack: () => void;
}

export function HolderPicker({ unitId, selectedHolder, onSelect, onBack }: HolderPickerProps): ReactNode {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const query = useMemberDirectory(unitId);
  const [searchText, setSearchText] = useState('');
  const listRef = useRef<BottomSheetFlatListMethods>(null);

  function changeSearchText(text: string): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setSearchText(text);
  }

  function renderOption(holder: Holder | null): ReactElement {
    const isSelected = holder?.userId === selectedHolder?.userId;
    return (
      <TouchableRipple role="radio" aria-checked={isSelected} onPress={() => onSelect(holder)}>
        <ListRow
          icon={holder ? User : UserX}
          tone={isSelected ? 'primary' : 'textSecondary'}
          title={holder?.displayName ?? 'No holder'}
          subtitle={holder ? formatApartment(holder.apartmentNumber) : 'A spare or shared tag'}
          trailing={isSelected && <Icon icon={Check} color="primary" />}
        />
      </TouchableRipple>
    );
  }

  const holders = searchMembers(query.data?.approved ?? [], searchText).map(
    ({ userId, displayName, apartmentNumber }: Member): Holder => ({ userId, displayName, apartmentNumber }),
  );
  const loadedFooter = holders.length === 0 ? <NoMatches /> : null;
  return (
    <BottomSheetFlatList<Holder | null>
      ref={listRef}
      data={searchText ? holders : [null, ...holders]}
      keyExtractor={(holder) => holder?.userId ?? 'none'}
      renderItem={({ item }) => renderOption(item)}
      keyboardShouldPersistTaps="handled"
      stickyHeaderIndices={[0]}
      ListHeaderComponent={
        <View style={[styles.header, { backgroundColor: colors.surface }]}>
          <SheetHeader title="Choose holder" onBack={onBack} />
          <SearchField
            label="Search holders"
            placeholder="Name or apartment"
            inputComponent={SheetTextInput}
            value={searchText}
            onChangeText={changeSearchText}
          />
        </View>
      }
      ListFooterComponent={query.data ? loadedFooter : <QueryFallback query={query} />}
      // The sheet is as tall as its content, and must not resize with each search result.
      contentContainerStyle={{ minHeight: height, paddingBottom: insets.bottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.medium, paddingBottom: SPACING.small },
});
