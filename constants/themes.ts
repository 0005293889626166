import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import { DarkTheme, type Theme } from '@react-navigation/native';

import { applyOpacity, COLORS, FONTS } from './tokens';

// Paper's Babel plugin has no mapping for MD3DarkTheme, so importing it would bundle the whole library.
export const PAPER_THEME: MD3Theme = {
  ...DefaultTheme,
  dark: true,
  fonts: configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: '400' } }),
  colors: {
    ...DefaultTheme.colors,
    primary: COLORS.sea,
    onPrimary: COLORS.night,
    primaryContainer: COLORS.sea,
    onPrimaryContainer: COLORS.night,
    secondaryContainer: COLORS.raised,
    tertiaryContainer: COLORS.raised,
    background: COLORS.night,
    surface: COLORS.surface,
    surfaceVariant: COLORS.raised,
    onSurface: COLORS.ink,
    onSurfaceVariant: COLORS.mist,
    outline: COLORS.outline,
    error: COLORS.danger,
    backdrop: applyOpacity('black', 0.6),
    elevation: { ...DefaultTheme.colors.elevation, level2: COLORS.raised, level3: COLORS.surface }
  }
};

export const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    primary: COLORS.sea,
    background: COLORS.night,
    card: COLORS.night,
    text: COLORS.ink,
    border: applyOpacity('sea', 0.45),
    notification: COLORS.lamp
  }
};
