export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADIUS = { header: 28, card: 20, button: 18, tile: 14, chip: 12 };

export const TOUCH_TARGET_SIZE = 44;
export const BUTTON_HEIGHT = 52;

/** A second tap within this time is taken as accidental where the first put a new control under it. */
export const DOUBLE_TAP_MS = 350;

/** One family for each weight, because Android does not pick weights from a custom family. */
export const FONTS = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  extraBold: 'Inter_800ExtraBold',
};

export const TYPOGRAPHY = {
  headline: { fontFamily: FONTS.extraBold, fontSize: 38, lineHeight: 46, letterSpacing: -1 },
  display: { fontFamily: FONTS.extraBold, fontSize: 30, lineHeight: 37, letterSpacing: -0.7 },
  title: { fontFamily: FONTS.extraBold, fontSize: 22, lineHeight: 27, letterSpacing: -0.3 },
  section: { fontFamily: FONTS.extraBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  button: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 21, letterSpacing: 0 },
  strong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
};
