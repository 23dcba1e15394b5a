import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import type { Palette } from './colors';

/** A constant style for each palette colour, so that a render allocates and parses none. */
export interface ColorStyles {
  foregrounds: Record<keyof Palette, TextStyle>;
  backgrounds: Record<keyof Palette, ViewStyle>;
}

function createStylesByColor(
  palette: Palette,
  property: 'color' | 'backgroundColor',
): Record<keyof Palette, TextStyle> {
  const entries = Object.entries(palette).map(([name, color]) => [name, { [property]: color }]);
  return StyleSheet.create(Object.fromEntries(entries));
}

export function createColorStyles(palette: Palette): ColorStyles {
  return {
    foregrounds: createStylesByColor(palette, 'color'),
    backgrounds: createStylesByColor(palette, 'backgroundColor'),
  };
}
