import { type ReactElement, type Ref, useState } from 'react';
import type { TextInput } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { SearchField } from '@/components/ui/SearchField';

const SEARCH_DEBOUNCE_MS = 250;

interface ClientSearchFieldProps {
  /** Called once per pause in typing. */
  onSearch: (searchText: string) => void;
  ref?: Ref<TextInput>;
}

/** Keeps the typed text to itself, so that a keystroke re-renders no list. */
export function ClientSearchField({ onSearch, ref }: ClientSearchFieldProps): ReactElement {
  const [text, setText] = useState('');
  const scheduleSearch = useDebouncedCallback(onSearch, SEARCH_DEBOUNCE_MS);

  function changeText(newText: string): void {
    setText(newText);
    scheduleSearch(newText.trim());
    if (newText === '') scheduleSearch.flush();
  }

  return (
    <SearchField
      ref={ref}
      label="Buscar clientes"
      placeholder="Nombre, teléfono o CURP"
      value={text}
      onChangeText={changeText}
      onSubmitEditing={() => scheduleSearch.flush()}
    />
  );
}
