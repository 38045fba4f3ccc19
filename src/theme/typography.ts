import type { TextStyle } from "react-native";

export const fontFamilies = { regular: "Nunito-SemiBold", bold: "Nunito-ExtraBold" } as const;

export const MAX_FONT_SCALE = 2;

const { regular, bold } = fontFamilies;

export const textVariants = {
  word: { fontFamily: bold, fontSize: 40, lineHeight: 50 },
  title: { fontFamily: bold, fontSize: 32, lineHeight: 40 },
  heading: { fontFamily: bold, fontSize: 24, lineHeight: 30 },
  rowTitle: { fontFamily: bold, fontSize: 19, lineHeight: 25 },
  body: { fontFamily: regular, fontSize: 17, lineHeight: 24 },
  bodyBold: { fontFamily: bold, fontSize: 17, lineHeight: 24 },
  sentence: { fontFamily: regular, fontSize: 19, lineHeight: 27 },
  caption: { fontFamily: regular, fontSize: 15, lineHeight: 20 },
  captionBold: { fontFamily: bold, fontSize: 15, lineHeight: 20 },
  small: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  smallBold: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: bold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
