import { existsSync } from "node:fs";
import path from "node:path";

import { icons as notoIconSet } from "@iconify-json/noto";

import { CommandError } from "@/scripts/command/CommandError";

import { readNormalizedText } from "./files";

/** Returns the SVG source of `picture`, a `noto:<name>` or `own:<name>` reference. */
export function readPictureSvg(sourceDirectory: string, picture: string): string {
  const [collection, name] = picture.split(":");
  return collection === "noto" ? readNotoSvg(name) : readOwnSvg(sourceDirectory, name);
}

function readNotoSvg(name: string): string {
  const { icons, aliases, width, height } = notoIconSet;
  const body = icons[aliases?.[name]?.parent ?? name]?.body;
  if (!body) {
    throw new CommandError([`unknown picture "noto:${name}": no Noto Emoji has that name`]);
  }
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${body}</svg>`;
}

function readOwnSvg(sourceDirectory: string, name: string): string {
  const filePath = path.join(sourceDirectory, "artwork", `${name}.svg`);
  if (!existsSync(filePath)) {
    throw new CommandError([`unknown picture "own:${name}": ${filePath} does not exist`]);
  }
  return readNormalizedText(filePath);
}
