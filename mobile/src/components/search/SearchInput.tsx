import type { ReactElement } from 'react';

import { TextField } from '../ui';

interface SearchInputProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmitEditing: () => void;
}

export function SearchInput(props: SearchInputProps): ReactElement {
  return (
    <TextField
      icon="search-outline"
      isLabelHidden
      autoFocus
      autoCorrect={false}
      autoComplete="off"
      autoCapitalize="words"
      returnKeyType="search"
      {...props}
    />
  );
}
