import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { palettes, type Colors, type ColorScheme } from './colors';

/** Provide `dark` around a screen that is dark in both appearances, such as the camera. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return palettes[useContext(ColorSchemeContext)];
}

/** Builds a style sheet for each colour scheme once, and returns a hook that selects one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(palettes.light)),
    dark: StyleSheet.create(buildStyles(palettes.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useContext(ColorSchemeContext)];
  };
}
