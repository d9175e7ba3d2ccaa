import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { usePreferences } from './hooks/usePreferences';
import { i18n, selectLanguage } from './i18n';
import { ColorSchemeContext } from './theme';

/** Applies the chosen appearance and language, or the phone's where the choice is `system`. */
export function PreferenceProvider({ children }: { children: ReactNode }) {
  const { preferences } = usePreferences();
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const systemLanguage = selectLanguage(useLocales().map((locale) => locale.languageCode));
  const colorScheme =
    preferences.appearance === 'system' ? systemColorScheme : preferences.appearance;
  const language = preferences.language === 'system' ? systemLanguage : preferences.language;

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
