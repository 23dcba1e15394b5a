import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';
import { darkPalette, lightPalette, type Palette } from './colors';
import { createColorStyles, type ColorStyles } from './colorStyles';
import { FONT_FAMILY } from './typography';

export interface AppTheme extends MD3Theme, ColorStyles {
  palette: Palette;
}

function createTheme(baseTheme: MD3Theme, palette: Palette): AppTheme {
  return {
    ...baseTheme,
    ...createColorStyles(palette),
    palette,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILY, letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: palette.brand,
      onPrimary: palette.onBrand,
      primaryContainer: palette.brandTint,
      onPrimaryContainer: palette.brand,
      background: palette.page,
      onBackground: palette.text,
      surface: palette.card,
      onSurface: palette.text,
      surfaceVariant: palette.divider,
      onSurfaceVariant: palette.mutedText,
      inverseSurface: palette.text,
      inverseOnSurface: palette.page,
      outline: palette.fieldOutline,
      outlineVariant: palette.divider,
      error: palette.danger,
      onError: palette.onBrand,
      backdrop: 'rgba(0, 0, 0, 0.5)',
    },
  };
}

export const lightTheme: AppTheme = createTheme(MD3LightTheme, lightPalette);
export const darkTheme: AppTheme = createTheme(MD3DarkTheme, darkPalette);

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

export function usePalette(): Palette {
  return useAppTheme().palette;
}
