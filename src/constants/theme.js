import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { FONT } from './fonts.js';
import { LIGHT, NIGHT } from './palette.js';

// Each weight is its own family, so asking for a weight as well would embolden it twice.
const face = (fontFamily) => ({ fontFamily, fontWeight: '400', letterSpacing: 0 });
const type = (family, fontSize, lineHeight) => ({ ...face(family), fontSize, lineHeight });

const fonts = {
  ...configureFonts({ config: face(FONT.regular) }),
  displaySmall: type(FONT.bold, 36, 44),
  headlineMedium: type(FONT.bold, 28, 34),
  headlineSmall: type(FONT.bold, 22, 28),
  titleLarge: type(FONT.bold, 20, 26),
  titleMedium: type(FONT.semiBold, 18, 24),
  titleSmall: type(FONT.semiBold, 16, 22),
  bodyLarge: type(FONT.regular, 16, 22),
  bodyMedium: type(FONT.regular, 14, 20),
  bodySmall: type(FONT.regular, 13, 17),
  labelLarge: type(FONT.semiBold, 16, 22),
  labelMedium: type(FONT.semiBold, 14, 20),
  labelSmall: type(FONT.semiBold, 13, 17),
};

function buildTheme(base, { colors, tones, map }) {
  const raised = [1, 2, 3, 4, 5].map((level) => [`level${level}`, colors.surface]);
  return {
    ...base,
    fonts,
    tones,
    map,
    colors: {
      ...base.colors,
      ...colors,
      onBackground: colors.onSurface,
      primaryContainer: colors.accent,
      onPrimaryContainer: colors.onAccent,
      secondaryContainer: tones.info.soft,
      onSecondaryContainer: tones.info.onSoft,
      error: tones.fault.onSoft,
      elevation: { level0: 'transparent', ...Object.fromEntries(raised) },
    },
  };
}

export const lightTheme = buildTheme(MD3LightTheme, LIGHT);
export const nightTheme = buildTheme(MD3DarkTheme, NIGHT);
