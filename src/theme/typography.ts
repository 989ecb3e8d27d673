import { StyleSheet, type TextStyle } from 'react-native';

const uppercase: TextStyle = { fontWeight: '700', letterSpacing: 1, textTransform: 'uppercase' };

export const typography = StyleSheet.create({
  displayHeading: { fontSize: 32, lineHeight: 36, fontWeight: '800', letterSpacing: -0.6 },
  headingLarge: { fontSize: 26, lineHeight: 30, fontWeight: '800', letterSpacing: -0.4 },
  headingMedium: { fontSize: 20, lineHeight: 24, fontWeight: '800', letterSpacing: -0.2 },
  headingSmall: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  rowTitle: { fontSize: 15.5, lineHeight: 21 },
  bodyText: { fontSize: 15, lineHeight: 21 },
  detailText: { fontSize: 13, lineHeight: 17 },
  captionText: { fontSize: 12, lineHeight: 16 },
  buttonLabel: { fontSize: 14, lineHeight: 18, ...uppercase },
  overline: { fontSize: 13.5, lineHeight: 16, ...uppercase },
  groupLabel: { fontSize: 11.5, lineHeight: 14, ...uppercase },
});

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;

// As on both systems, large type grows less than body text, so a long German word fits a line.
const MAX_HEADING_SCALES: Partial<Record<TextVariant, number>> = {
  displayHeading: 1.35,
  headingLarge: 1.5,
  headingMedium: 1.7,
};

export function getMaxFontScale(variant: TextVariant): number {
  return MAX_HEADING_SCALES[variant] ?? MAX_FONT_SCALE;
}
