/** Colors that mark a section or a status. Each has a tint for the surface behind it. */
const lightHues = {
  accent: '#874669',
  success: '#256B3D',
  info: '#1F5FA6',
  warning: '#94470F',
  danger: '#B3261E',
  violet: '#5A48BF',
  teal: '#14696E',
  neutral: '#565B5B',
};

const darkHues = {
  accent: '#D9A0BF',
  success: '#5BBB78',
  info: '#7DB3EC',
  warning: '#F59A66',
  danger: '#EE8080',
  violet: '#ADA1F2',
  teal: '#62C3C8',
  neutral: '#B0B5BB',
};

/** Colors of dark surfaces that look the same in both themes. */
const fixedColors = {
  summaryStart: '#1A1A1A',
  summaryEnd: '#7A4262',
  summaryProgress: '#FFB690',
  summaryTrack: '#FFFFFF33',
  summaryOrnament: '#FFFFFF1F',
  onSummary: '#FFFFFF',
  onSummarySupporting: '#EDE4E9',
  switchThumb: '#FFFFFF',
  backdrop: '#00000080',
  transparent: 'transparent',
};

function createTints(hues, alphaHex) {
  return Object.fromEntries(Object.entries(hues).map(([name, hue]) => [name, hue + alphaHex]));
}

export const lightColors = {
  ...lightHues,
  ...fixedColors,
  page: '#F5F5F5',
  card: '#FFFFFF',
  text: '#1A1A1A',
  supporting: '#565B5B',
  border: '#C4C7C766',
  inputBorder: '#808484',
  primary: '#1A1A1A',
  onPrimary: '#FFFFFF',
};

export const darkColors = {
  ...darkHues,
  ...fixedColors,
  page: '#121316',
  card: '#1C1E22',
  text: '#F0F1F2',
  supporting: '#B0B5BB',
  border: '#FFFFFF14',
  inputBorder: '#747980',
  primary: '#D9A0BF',
  onPrimary: '#1A1A1A',
};

export const lightTints = createTints(lightHues, '1F');
export const darkTints = createTints(darkHues, '29');
