import { StyleSheet } from 'react-native';

import { useColors } from './hooks/useColors';

/** Returns a hook that yields the style sheet `buildStyles(colors)`, built once per palette. */
export function createStylesHook(buildStyles) {
  const styleSheetsByPalette = new Map();

  return function useStyles() {
    const colors = useColors();
    if (!styleSheetsByPalette.has(colors)) {
      styleSheetsByPalette.set(colors, StyleSheet.create(buildStyles(colors)));
    }
    return styleSheetsByPalette.get(colors);
  };
}
