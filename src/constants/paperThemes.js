import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { FONTS } from './tokens';

function createPaperTheme(baseTheme, palette) {
  return {
    ...baseTheme,
    palette,
    fonts: configureFonts({
      config: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: palette.primary,
      error: palette.danger,
      background: palette.background,
      surface: palette.card,
      surfaceVariant: palette.divider,
      surfaceDisabled: palette.divider,
      onSurface: palette.text,
      onSurfaceVariant: palette.secondary,
      onSurfaceDisabled: palette.secondary,
      outline: palette.outline,
      inverseSurface: palette.text,
      inverseOnSurface: palette.card,
      inversePrimary: palette.card,
      backdrop: palette.backdrop,
      elevation: { ...baseTheme.colors.elevation, level1: palette.card, level3: palette.card },
    },
  };
}

export const LIGHT_THEME = createPaperTheme(MD3LightTheme, LIGHT_COLORS);
export const DARK_THEME = createPaperTheme(MD3DarkTheme, DARK_COLORS);
