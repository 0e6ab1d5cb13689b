import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme';
import { AppText } from '../app-text';
import { IconButton } from '../button';
import { SheetContext } from './sheet-context';
import { SHEET_TITLE_ID } from './sheet-parts';
import { useCloseKey } from './use-close-key';

interface SheetHeaderProps {
  title: string;
  /** Replaces the close button with a back button. */
  onBack?: () => void;
}

export function SheetHeader({ title, onBack }: SheetHeaderProps): ReactNode {
  const { requestClose } = use(SheetContext);
  useCloseKey(onBack ?? requestClose);
  return (
    <View style={[styles.header, onBack ? styles.headerWithBackButton : styles.headerWithCloseButton]}>
      {onBack && <IconButton icon={ArrowLeft} label="Back" color="textPrimary" onPress={onBack} />}
      <AppText id={SHEET_TITLE_ID} role="heading" aria-level={2} variant="heading" style={styles.title}>
        {title}
      </AppText>
      {!onBack && <IconButton icon={X} label="Close" onPress={requestClose} />}
    </View>
  );
}

interface SheetPageProps {
  title: string;
  children: ReactNode;
}

export function SheetPage({ title, children }: SheetPageProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { requestClose } = use(SheetContext);
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View
        onAccessibilityEscape={requestClose}
        style={[styles.page, { paddingBottom: insets.bottom + SPACING.medium }]}
      >
        <SheetHeader title={title} />
        <View style={styles.content}>{children}</View>
      </View>
    </BottomSheetScrollView>
  );
}

/** Aligns an icon button's glyph, not its touch target, with the content's edge. */
const ICON_BUTTON_OFFSET = -(SPACING.small + SPACING.tiny);

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.tiny },
  headerWithBackButton: { marginStart: ICON_BUTTON_OFFSET },
  headerWithCloseButton: { marginEnd: ICON_BUTTON_OFFSET },
  title: { flex: 1 },
  page: { paddingHorizontal: SPACING.medium },
  content: { gap: SPACING.medium },
});
