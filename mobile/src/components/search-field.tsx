import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { IconButton } from './button';
import { Icon } from './icon';
import { InputBox, type InputBoxProps } from './input-box';

/** Below this window width per unit of font scale, a placeholder of several words would be cut off. */
const MIN_SCALED_WIDTH_FOR_PLACEHOLDER = 280;

interface SearchFieldProps extends InputBoxProps {
  /** The accessible name, and the placeholder unless one is given. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, placeholder = label, ...inputProps }: SearchFieldProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const clearButton = <IconButton icon={X} label="Clear search" onPress={() => inputProps.onChangeText('')} />;
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={width / fontScale < MIN_SCALED_WIDTH_FOR_PLACEHOLDER ? 'Search' : placeholder}
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      leading={<Icon icon={Search} />}
      trailing={inputProps.value ? clearButton : null}
      {...inputProps}
    />
  );
}
