import { useStore } from 'zustand';

import { useApp } from './useApp';
import { defaultPreferences, preferencesKey, type Preferences } from '../state/preferences';

export function usePreferences() {
  const { preferenceStore } = useApp();
  const preferences = useStore(
    preferenceStore,
    (records) => records[preferencesKey] ?? defaultPreferences,
  );
  return {
    preferences,
    updatePreferences: (changes: Partial<Preferences>) =>
      preferenceStore.saveRecord(preferencesKey, { ...preferences, ...changes }),
  };
}
