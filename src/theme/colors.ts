import type { Article, VolumeCode } from "@/src/data/contentSchemas";

export type Palette = { main: string; light: string; dark: string; onMain: string };

export const colors = {
  background: "#F5F4F1",
  surface: "#FFFFFF",
  border: "#DEDCE4",
  outline: "#BDBBCB",
  progressTrack: "#E6E4EA",
  text: "#23213A",
  textSecondary: "#62617A",
  iconSecondary: "#8B8AA0",
  success: "#FFC530",
  successLight: "#FFF4D1",
  successDark: "#E0A100",
  videoBackground: "#17162A",
  onDark: "#FFFFFF",
  /** Lightens a dark or colored background. */
  highlight: "rgba(255, 255, 255, 0.16)",
  highlightStrong: "rgba(255, 255, 255, 0.4)",
  /** Darkens the screen behind a sheet, a dialog or the camera's controls. */
  scrim: "rgba(23, 22, 42, 0.64)",
} as const;

export const volumePalettes: Record<VolumeCode, Palette> = {
  "A1.1": { main: "#7A3FD1", light: "#EEE5FB", dark: "#55279C", onMain: colors.onDark },
  "A1.2": { main: "#087A85", light: "#D8F0F1", dark: "#05565E", onMain: colors.onDark },
  "A2.1": { main: "#FF9F45", light: "#FFE9D3", dark: "#8F4700", onMain: colors.text },
  "A2.2": { main: "#AD2F8C", light: "#F9E0F2", dark: "#7C1D63", onMain: colors.onDark },
};

export const brandPalette = volumePalettes["A1.1"];

/** Blue, red and green are reserved for the articles, so correct is gold and wrong is dark. */
export const articlePalettes: Record<Article, Palette> = {
  der: { main: "#1560D0", light: "#E3EEFD", dark: "#0E4497", onMain: colors.onDark },
  die: { main: "#CC2236", light: "#FDE6E8", dark: "#951726", onMain: colors.onDark },
  das: { main: "#157A3A", light: "#E1F4E7", dark: "#0D5628", onMain: colors.onDark },
  none: { main: "#62677A", light: "#ECEDF1", dark: "#454958", onMain: colors.onDark },
};

export const successPalette: Palette = {
  main: colors.success,
  light: colors.successLight,
  dark: colors.successDark,
  onMain: colors.text,
};

export const videoPalette: Palette = {
  main: colors.videoBackground,
  light: colors.progressTrack,
  dark: "#37354D",
  onMain: colors.onDark,
};
