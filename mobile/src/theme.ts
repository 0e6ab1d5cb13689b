import { DefaultTheme, type Theme as RouterTheme } from 'expo-router';
import { createContext, use } from 'react';
import { type TextStyle, useColorScheme } from 'react-native';
// Paper's Babel plugin does not map MD3DarkTheme or MD3LightTheme, so importing either bundles all of Paper.
import { DefaultTheme as DefaultPaperTheme, type MD3Theme } from 'react-native-paper';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

export const SPACING = { tiny: 4, small: 8, medium: 16, large: 24, huge: 40 } as const;
export const RADIUS = { card: 16, control: 12, round: 999 } as const;
export const MIN_TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 480;
export const TAB_BAR_HEIGHT = 60;

export const TEXT_STYLES = {
  display: { fontSize: 34, lineHeight: 41, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
} as const satisfies Record<string, TextStyle>;

/** A colour that carries meaning, for icons, cards and toasts. */
export type Tone = keyof Pick<Colors, 'primary' | 'success' | 'error' | 'textSecondary'>;

interface Theme {
  colors: Colors;
  paper: MD3Theme;
  router: RouterTheme;
}

/** Returns the six-digit hex `color` at 12% opacity. */
export function getTint(color: string): string {
  return `${color}1F`;
}

function createPaperColors(colors: Colors, inverseColors: Colors): MD3Theme['colors'] {
  const { primary, onPrimary, surface, border, textPrimary, textSecondary, error } = colors;
  return {
    primary,
    secondary: primary,
    tertiary: primary,
    onPrimary,
    onSecondary: onPrimary,
    onTertiary: onPrimary,
    primaryContainer: border,
    secondaryContainer: border,
    tertiaryContainer: border,
    onPrimaryContainer: textPrimary,
    onSecondaryContainer: textPrimary,
    onTertiaryContainer: textPrimary,
    error,
    onError: onPrimary,
    errorContainer: getTint(error),
    onErrorContainer: error,
    background: colors.background,
    onBackground: textPrimary,
    surface,
    onSurface: textPrimary,
    surfaceVariant: border,
    onSurfaceVariant: textSecondary,
    surfaceDisabled: border,
    onSurfaceDisabled: textSecondary,
    outline: colors.outline,
    outlineVariant: border,
    inverseSurface: inverseColors.surface,
    inverseOnSurface: inverseColors.textPrimary,
    inversePrimary: inverseColors.primary,
    shadow: '#000000',
    scrim: '#000000',
    backdrop: colors.backdrop,
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
}

function createTheme(isDark: boolean, colors: Colors, inverseColors: Colors): Theme {
  const { primary, background, surface, textPrimary, border } = colors;
  return {
    colors,
    paper: { ...DefaultPaperTheme, dark: isDark, colors: createPaperColors(colors, inverseColors) },
    router: {
      ...DefaultTheme,
      dark: isDark,
      colors: { primary, background, card: surface, text: textPrimary, border, notification: primary },
    },
  };
}

const LIGHT_THEME = createTheme(false, LIGHT_COLORS, DARK_COLORS);
const DARK_THEME = createTheme(true, DARK_COLORS, LIGHT_COLORS);

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Subscribes to the system's setting. The root calls it once and provides the result as `ThemeContext`. */
export function useSystemTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
