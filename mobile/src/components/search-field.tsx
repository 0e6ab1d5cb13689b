import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconButton } from './button';
import { Icon } from './icon';
import { InputBox, type InputBoxProps } from './input-box';

interface SearchFieldProps extends InputBoxProps {
  /** The accessible name, and the placeholder unless one is given. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactNode {
  const clearButton = <IconButton icon={X} label="Clear search" onPress={() => inputProps.onChangeText('')} />;
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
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
