import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

import { countCodePoints, normalizeText } from '../../domain/text';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

export const maxSearchLength = 120;
const debounceDelayMs = 250;

export type ListSearch = ReturnType<typeof useListSearch>;

/** `typedText` follows each keystroke. `appliedText` is its debounced and validated value. */
export function useListSearch() {
  const [isOpen, setIsOpen] = useState(false);
  const [typedText, setTypedText] = useState('');
  const debouncedText = useDebouncedValue(normalizeText(typedText), debounceDelayMs);
  const isTooLong = countCodePoints(debouncedText) > maxSearchLength;

  const closeSearch = useCallback(() => {
    setTypedText('');
    setIsOpen(false);
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!isOpen) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        closeSearch();
        return true;
      });
      return () => subscription.remove();
    }, [isOpen, closeSearch]),
  );

  return {
    isOpen,
    typedText,
    appliedText: typedText === '' || isTooLong ? '' : debouncedText,
    isTooLong,
    openSearch: () => setIsOpen(true),
    closeSearch,
    setTypedText,
    clearText: () => setTypedText(''),
  };
}
