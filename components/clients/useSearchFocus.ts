import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type RefObject, useCallback, useRef } from 'react';
import type { TextInput } from 'react-native';

/** Returns the ref of an input that takes the focus when the route gets `focusSearch`. */
export function useSearchFocus(): RefObject<TextInput | null> {
  const inputRef = useRef<TextInput>(null);
  const { focusSearch } = useLocalSearchParams<{ focusSearch?: string }>();

  useFocusEffect(
    useCallback(() => {
      if (!focusSearch) return;
      inputRef.current?.focus();
      router.setParams({ focusSearch: undefined });
    }, [focusSearch]),
  );

  return inputRef;
}
