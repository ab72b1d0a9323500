/** Keys of `fontSources`; each weight is registered as a family of its own. */
export const fonts = {
  heading: 'Fredoka_600SemiBold',
  body: 'Nunito_600SemiBold',
  bold: 'Nunito_800ExtraBold',
};

export const textStyles = {
  display: { fontFamily: fonts.heading, fontSize: 50, lineHeight: 60 },
  title: { fontFamily: fonts.heading, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.heading, fontSize: 21, lineHeight: 26 },
  subheading: { fontFamily: fonts.heading, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.body, fontSize: 15, lineHeight: 21 },
  bodyBold: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.body, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
};

export const MAX_FONT_SIZE_MULTIPLIER = 1.4;

/** By the value of the text size setting. None may exceed MAX_FONT_SIZE_MULTIPLIER. */
export const TEXT_SCALES = { normal: 1, large: 1.15, largest: 1.3 };
