import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToFocusState = (listener: () => void) => focusManager.subscribe(listener);

export function useIsInForeground(): boolean {
  return useSyncExternalStore(subscribeToFocusState, () => focusManager.isFocused());
}
