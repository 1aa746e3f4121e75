import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorScheme } from '../types';
import { type Palette, PALETTES } from './palettes';

export const SchemeContext = createContext<ColorScheme>('light');

export const useScheme = () => useContext(SchemeContext);

export const useOtherScheme = (): ColorScheme => (useScheme() === 'dark' ? 'light' : 'dark');

export const usePalette = () => PALETTES[useScheme()];

/** Builds a style sheet for each scheme, and returns the hook that picks one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
) {
  const sheets = {
    light: StyleSheet.create(build(PALETTES.light)),
    dark: StyleSheet.create(build(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
