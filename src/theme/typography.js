const REGULAR = 'WorkSans_400Regular';
const SEMIBOLD = 'WorkSans_600SemiBold';
const BOLD = 'WorkSans_700Bold';

export const MAX_FONT_SCALE = 2;

/** From this font scale on, side-by-side layouts become one column. */
export const LARGE_FONT_SCALE = 1.3;

export const typography = {
  display: { fontFamily: BOLD, fontSize: 52, lineHeight: 60, letterSpacing: -1 },
  tabTitle: { fontFamily: BOLD, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: BOLD, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  header: { fontFamily: SEMIBOLD, fontSize: 20, lineHeight: 28 },
  letter: { fontFamily: REGULAR, fontSize: 19, lineHeight: 30 },
  body: { fontFamily: REGULAR, fontSize: 17, lineHeight: 24 },
  bodyStrong: { fontFamily: SEMIBOLD, fontSize: 17, lineHeight: 24 },
  button: { fontFamily: BOLD, fontSize: 17, lineHeight: 24 },
  label: { fontFamily: SEMIBOLD, fontSize: 15, lineHeight: 20 },
  supporting: { fontFamily: REGULAR, fontSize: 15, lineHeight: 20 },
  badge: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 18 },
};
