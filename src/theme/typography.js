import { colors } from './colors';

// A weight is chosen by family, never by `fontWeight`: Android loads one file per family name.
export const fonts = {
  medium: 'Manrope-Medium',
  semiBold: 'Manrope-SemiBold',
  bold: 'Manrope-Bold',
  extraBold: 'Manrope-ExtraBold',
};

function createTextStyle(fontFamily, fontSize, lineHeight, color) {
  return { fontFamily, fontSize, lineHeight, color };
}

export const typography = {
  display: createTextStyle(fonts.extraBold, 44, 52, colors.text),
  title: createTextStyle(fonts.extraBold, 26, 33, colors.text),
  heading: createTextStyle(fonts.extraBold, 20, 26, colors.text),
  header: createTextStyle(fonts.extraBold, 17, 23, colors.text),
  section: createTextStyle(fonts.bold, 16, 22, colors.text),
  cardTitle: createTextStyle(fonts.bold, 15, 21, colors.text),
  body: createTextStyle(fonts.medium, 15, 22, colors.body),
  bodySmall: createTextStyle(fonts.medium, 14, 20, colors.body),
  control: createTextStyle(fonts.bold, 14, 20, colors.text),
  secondary: createTextStyle(fonts.medium, 13, 18, colors.secondary),
  secondaryStrong: createTextStyle(fonts.bold, 13, 18, colors.body),
  caption: createTextStyle(fonts.medium, 12, 16, colors.secondary),
  label: createTextStyle(fonts.bold, 11, 15, colors.secondary),
  overline: {
    ...createTextStyle(fonts.bold, 11, 15, colors.secondary),
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
};

export const MAX_FONT_SCALE = 1.6;
