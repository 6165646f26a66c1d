// Each name is both the file name (Android) and the PostScript name (iOS).
export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semibold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
};

export const typography = {
  result: {fontFamily: fonts.bold, fontSize: 34, lineHeight: 42},
  tabTitle: {fontFamily: fonts.bold, fontSize: 24, lineHeight: 32},
  screenTitle: {fontFamily: fonts.semibold, fontSize: 18, lineHeight: 26},
  cardTitle: {fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22},
  input: {fontFamily: fonts.medium, fontSize: 16, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 22},
  rowTitle: {fontFamily: fonts.medium, fontSize: 14, lineHeight: 20},
  label: {fontFamily: fonts.medium, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  badge: {fontFamily: fonts.semibold, fontSize: 12, lineHeight: 18},
};

export const MAX_FONT_SCALE = 2;

/** Limit for text in fixed chrome and for figures that are already large. */
export const MAX_CHROME_FONT_SCALE = 1.3;
