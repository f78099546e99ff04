import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

export const ThemeContext = createContext(null);

export function useTheme() {
  return useContext(ThemeContext);
}

const styleSheetsByTheme = new WeakMap();

/** Returns the style sheet that the module-level `createStyles(theme)` gives, built once a theme. */
export function useThemedStyles(createStyles) {
  return getStyleSheet(useTheme(), createStyles);
}

function getStyleSheet(theme, createStyles) {
  if (!styleSheetsByTheme.has(theme)) styleSheetsByTheme.set(theme, new Map());
  const styleSheets = styleSheetsByTheme.get(theme);
  if (!styleSheets.has(createStyles)) {
    styleSheets.set(createStyles, StyleSheet.create(createStyles(theme)));
  }
  return styleSheets.get(createStyles);
}
