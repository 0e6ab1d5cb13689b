import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';

/** Lifts the sheet above the keyboard while it has the focus. */
export const SheetTextInput: ComponentType<TextInputProps> = BottomSheetTextInput;
