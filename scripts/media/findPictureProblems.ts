import isObject from "lodash/isObject";
import uniq from "lodash/uniq";
import sharp from "sharp";

import { collectProblems, SourceError } from "@/scripts/sources/SourceError";

import { readPictureSvg } from "./artwork";

/** Returns the values of all `picture` fields in `source`, at any depth. */
function listPictures(source: unknown): string[] {
  if (!isObject(source)) return [];
  return Object.entries(source).flatMap(([key, value]) =>
    key === "picture" ? [String(value)] : listPictures(value),
  );
}

/** Parses the SVG too, because Chromium draws a malformed one as an empty box without an error. */
async function validatePicture(sourceDirectory: string, picture: string): Promise<void> {
  const image = sharp(Buffer.from(readPictureSvg(sourceDirectory, picture)));
  await image.metadata().catch((error: Error) => {
    throw new SourceError([`picture "${picture}" is not a valid SVG: ${error.message.trim()}`]);
  });
}

/** Returns one problem per unknown or malformed picture in `source`, the data of `filePath`. */
export async function findPictureProblems(
  sourceDirectory: string,
  filePath: string,
  source: unknown,
): Promise<string[]> {
  const problems: string[] = [];
  for (const picture of uniq(listPictures(source))) {
    await collectProblems(validatePicture(sourceDirectory, picture), problems);
  }
  return problems.map((problem) => `${filePath}: ${problem}`);
}
