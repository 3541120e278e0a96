import { StyleSheet, useColorScheme } from 'react-native';
import { PALETTES, type Palette } from './palettes';

export type Scheme = keyof typeof PALETTES;

export function useScheme(): Scheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Palette {
  return PALETTES[useScheme()];
}

/** Builds a style sheet per palette, and a hook that gives the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
) {
  const sheets = {
    light: StyleSheet.create(build(PALETTES.light)),
    dark: StyleSheet.create(build(PALETTES.dark)),
  };
  return function useStyles(): Styles {
    return sheets[useScheme()];
  };
}
