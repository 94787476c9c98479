import { darkTheme, lightTheme } from '../../src/theme';

const TEXT_RATIO = 4.5;
const CONTROL_RATIO = 3;

function parseColor(hex) {
  const [red, green, blue, alpha = 255] = hex.match(/\w\w/g).map((pair) => parseInt(pair, 16));
  return { channels: [red, green, blue], opacity: alpha / 255 };
}

/** Returns the channels that result from painting `layers` in order, the first being opaque. */
function blendLayers(layers) {
  return layers
    .map(parseColor)
    .reduce(
      (below, { channels, opacity }) =>
        channels.map((channel, index) => channel * opacity + below[index] * (1 - opacity)),
      [0, 0, 0],
    );
}

function getLuminance(channels) {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground, ...backgroundLayers) {
  const luminances = [[foreground], backgroundLayers].map(blendLayers).map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('black on white has the contrast ratio 21', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme meets WCAG AA', (_, { colors, tints }) => {
  const hues = Object.keys(tints);

  describe.each(['page', 'card'])('on the %s', (surface) => {
    test.each(['text', 'supporting', ...hues])('for %s text', (name) => {
      expect(getContrastRatio(colors[name], colors[surface])).toBeGreaterThanOrEqual(TEXT_RATIO);
    });

    test.each(hues)('for a %s badge', (hue) => {
      const ratio = getContrastRatio(colors[hue], colors[surface], tints[hue]);
      expect(ratio).toBeGreaterThanOrEqual(TEXT_RATIO);
    });

    test.each(hues)('for the text of a %s notice', (hue) => {
      const ratio = getContrastRatio(colors.text, colors[surface], tints[hue]);
      expect(ratio).toBeGreaterThanOrEqual(TEXT_RATIO);
    });

    test('for the border of an input', () => {
      const ratio = getContrastRatio(colors.inputBorder, colors[surface]);
      expect(ratio).toBeGreaterThanOrEqual(CONTROL_RATIO);
    });
  });

  test.each(['primary', ...hues])('for the label of a filled %s button', (name) => {
    expect(getContrastRatio(colors.onPrimary, colors[name])).toBeGreaterThanOrEqual(TEXT_RATIO);
  });

  describe.each(['summaryStart', 'summaryEnd'])('on the gradient at %s', (stop) => {
    test.each(['onSummary', 'onSummarySupporting'])('for %s text', (name) => {
      expect(getContrastRatio(colors[name], colors[stop])).toBeGreaterThanOrEqual(TEXT_RATIO);
    });

    test('for the progress bar', () => {
      const ratio = getContrastRatio(colors.summaryProgress, colors[stop]);
      expect(ratio).toBeGreaterThanOrEqual(CONTROL_RATIO);
    });
  });
});
