import { blendColors, darkColors, fixedColors, lightColors, withOpacity } from './colors';
import { channelTints, getChannelTint } from './tints';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;
const SURFACES = ['screenBackground', 'surfaceLow', 'surfaceMedium', 'surfaceHigh'];
const TEXT_TOKENS = [
  'textPrimary',
  'textSecondary',
  'textTertiary',
  'linkText',
  'successText',
  'errorText',
  'actionFill',
];

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);
}

/** WCAG 2 relative luminance. A translucent colour is composited over a white video frame. */
function getLuminance(hexColor) {
  const [red, green, blue, alpha = 1] = parseChannels(hexColor);
  const [linearRed, linearGreen, linearBlue] = [red, green, blue]
    .map((channel) => channel * alpha + (1 - alpha))
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * linearRed + 0.7152 * linearGreen + 0.0722 * linearBlue;
}

function getContrast(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function getMinContrast(foreground, backgrounds) {
  return Math.min(...backgrounds.map((background) => getContrast(foreground, background)));
}

it('measures yellow on white as 1.43', () => {
  expect(getContrast('#FFD400', '#FFFFFF')).toBeCloseTo(1.43, 2);
});

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('in the %s theme', (_scheme, colors) => {
  it.each(TEXT_TOKENS)('%s reaches AA contrast on every surface', (token) => {
    const surfaceColors = SURFACES.map((surface) => colors[surface]);

    expect(getMinContrast(colors[token], surfaceColors)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each([
    ['actionText', 'actionFill'],
    ['actionText', 'errorText'],
    ['textPrimary', 'neutralFill'],
  ])('%s reaches AA contrast on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it('controlBorder reaches the non-text contrast on both sides of a field', () => {
    const adjacentColors = [colors.screenBackground, colors.surfaceMedium];

    expect(getMinContrast(colors.controlBorder, adjacentColors)).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });
});

it.each(['textPrimary', 'textSecondary', 'actionFill'])(
  '%s reaches AA contrast on every tint',
  (token) => {
    expect(getMinContrast(darkColors[token], channelTints)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  },
);

it.each([
  ['textPrimary on the scrim', darkColors.textPrimary, fixedColors.scrim],
  ['actionFill on the scrim', darkColors.actionFill, fixedColors.scrim],
  ['textSecondary on the strong scrim', darkColors.textSecondary, fixedColors.scrimStrong],
  ['the live badge', fixedColors.white, fixedColors.liveBadge],
  ['the notice banner', fixedColors.noticeText, fixedColors.noticeBackground],
])('%s reaches AA contrast', (_name, foreground, background) => {
  expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

it.each([
  [0, '#16367000'],
  [0.4, '#16367066'],
  [1, '#163670ff'],
])('encodes opacity %d as %s', (opacity, expected) => {
  expect(withOpacity('#163670', opacity)).toBe(expected);
});

it.each([
  ['Aurora One HD', '#163670'],
  ['Terra Wild HD', '#144125'],
  ['Velvet Reel 4K', '#6E1A30'],
  ['', '#163670'],
])('gives the channel "%s" the tint %s', (channelName, expected) => {
  expect(getChannelTint(channelName)).toBe(expected);
});

it('blends a colour over an opaque background', () => {
  expect(blendColors('#FF6400', '#00640A', 0.4)).toBe('#666406');
});
