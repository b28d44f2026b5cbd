import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES, type Colors, type ThemeName } from './colors';

export const ThemeContext = createContext<ThemeName>('dark');

export function useThemeName(): ThemeName {
  return useContext(ThemeContext);
}

export function useColors(): Colors {
  return PALETTES[useThemeName()];
}

/** Builds a style sheet once for each theme, and returns a hook that gives the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
) {
  const sheets = {
    dark: StyleSheet.create(build(PALETTES.dark)),
    light: StyleSheet.create(build(PALETTES.light)),
  };
  return function useStyles(): Styles {
    return sheets[useThemeName()];
  };
}
