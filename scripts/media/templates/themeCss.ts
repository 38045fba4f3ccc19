import { readFileSync } from "node:fs";
import path from "node:path";

import kebabCase from "lodash/kebabCase";
import once from "lodash/once";
import pick from "lodash/pick";

import type { VolumeCode } from "@/src/data/contentSchemas";
import { articlePalettes, colors, volumePalettes } from "@/src/theme/colors";

const FONT_DIRECTORY = path.join(__dirname, "../../../assets/fonts");
const FONT_FILES = [
  { fileName: "Nunito-SemiBold.ttf", weight: 600 },
  { fileName: "Nunito-ExtraBold.ttf", weight: 800 },
];

// Listed by name, so that a new color in the app does not outdate every video and book.
const BASE_COLORS = pick(colors, [
  "background",
  "surface",
  "border",
  "text",
  "textSecondary",
  "iconSecondary",
  "success",
  "successLight",
  "successDark",
]);

export const getFontCss = once((): string =>
  FONT_FILES.map(({ fileName, weight }) => {
    const base64 = readFileSync(path.join(FONT_DIRECTORY, fileName), "base64");
    return `@font-face { font-family: Nunito; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}); }`;
  }).join("\n"),
);

/** Declares the app's colors as `--text-secondary`, `--volume-on-main`, `--der-light` and so on. */
export function createPaletteCss(volumeCode: VolumeCode): string {
  const palettes = { volume: volumePalettes[volumeCode], ...articlePalettes };
  const declarations = [
    ...createDeclarations("", BASE_COLORS),
    ...Object.entries(palettes).flatMap(([prefix, palette]) => createDeclarations(prefix, palette)),
  ];
  return `:root { ${declarations.join(" ")} }`;
}

function createDeclarations(prefix: string, colorByName: Record<string, string>): string[] {
  return Object.entries(colorByName).map(
    ([name, color]) => `--${kebabCase(`${prefix} ${name}`)}: ${color};`,
  );
}
