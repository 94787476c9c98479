import { darkColors, darkTints, lightColors, lightTints } from './colors';

export { opacity, radius, shadows, sizes, spacing } from './layout';
export { LARGE_FONT_SCALE, MAX_FONT_SCALE, typography } from './typography';

export const lightTheme = { isDark: false, colors: lightColors, tints: lightTints };
export const darkTheme = { isDark: true, colors: darkColors, tints: darkTints };
