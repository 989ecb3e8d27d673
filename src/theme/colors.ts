export const darkColors = {
  screenBackground: '#000000',
  surfaceLow: '#141416',
  surfaceMedium: '#1C1C1E',
  surfaceHigh: '#26262A',
  separatorLine: '#2A2A2E',
  neutralFill: '#3A3A3E',
  controlBorder: '#74747C',
  textPrimary: '#FFFFFF',
  textSecondary: '#A7A7AE',
  textTertiary: '#8E8E96',
  actionFill: '#FFD400',
  actionText: '#141414',
  linkText: '#6C95FF',
  successText: '#78BE3D',
  errorText: '#F2686C',
  piconBackground: '#26262A',
};

export type ThemeColors = typeof darkColors;
export type ColorToken = keyof ThemeColors;

export const lightColors: ThemeColors = {
  screenBackground: '#FFFFFF',
  surfaceLow: '#F5F5F7',
  surfaceMedium: '#EFEFF2',
  surfaceHigh: '#E5E5EA',
  separatorLine: '#E6E6E8',
  neutralFill: '#DCDCDF',
  controlBorder: '#7F7F86',
  textPrimary: '#1A1714',
  textSecondary: '#575147',
  textTertiary: '#6B6459',
  // Yellow on white has a contrast of 1.43:1.
  actionFill: '#17161A',
  actionText: '#FFFFFF',
  linkText: '#2456D6',
  successText: '#3A6E14',
  errorText: '#BE262C',
  piconBackground: '#26262A',
};

function formatHexByte(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

/** Appends an alpha channel to a `#RRGGBB` colour. `opacity` is in the range 0..1. */
export function withOpacity(hexColor: string, opacity: number): string {
  return hexColor + formatHexByte(opacity * 255);
}

/** The opaque colour of `foreground` at `opacity` over `background`, both `#RRGGBB`. */
export function blendColors(foreground: string, background: string, opacity: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const foregroundValue = parseInt(foreground.slice(offset, offset + 2), 16);
    const backgroundValue = parseInt(background.slice(offset, offset + 2), 16);
    return formatHexByte(foregroundValue * opacity + backgroundValue * (1 - opacity));
  });
  return `#${channels.join('')}`;
}

const BLACK = '#000000';
const WHITE = '#FFFFFF';

/** Colours that are the same in both themes, mostly for content over video or a tint. */
export const fixedColors = {
  black: BLACK,
  white: WHITE,
  transparent: withOpacity(BLACK, 0),
  backdrop: withOpacity(BLACK, 0.55),
  /** The minimum behind `textPrimary` or `actionFill` over video. */
  scrim: withOpacity(BLACK, 0.7),
  /** The minimum behind `textSecondary` over video. */
  scrimStrong: withOpacity(BLACK, 0.85),
  translucentLine: withOpacity(WHITE, 0.1),
  translucentFill: withOpacity(WHITE, 0.12),
  translucentTrack: withOpacity(WHITE, 0.25),
  liveBadge: '#BE262C',
  noticeBackground: '#F6CFD3',
  noticeText: '#201014',
};
