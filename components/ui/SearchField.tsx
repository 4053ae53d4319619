import type { ReactElement } from 'react';

import { MAX_SEARCH_LENGTH } from '@/lib/domain/fields';

import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchFieldProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  return (
    <TextInput
      role="searchbox"
      aria-label={label}
      icon="search-outline"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_SEARCH_LENGTH}
      trailingControl={
        inputProps.value !== '' && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label="Borrar búsqueda"
            onPress={() => inputProps.onChangeText('')}
          />
        )
      }
      {...inputProps}
    />
  );
}
