import isObject from "lodash/isObject";
import uniq from "lodash/uniq";
import sharp from "sharp";

import { collectRejection, CommandError } from "@/scripts/command/CommandError";

import { readPictureSvg } from "./artwork";

/** Returns the values of all `picture` fields in `source`, at any depth. */
function listPictures(source: unknown): string[] {
  if (!isObject(source)) return [];
  return Object.entries(source).flatMap(([key, value]) =>
    key === "picture" ? [String(value)] : listPictures(value),
  );
}

/** Parses the SVG too, because Chromium draws a malformed one as an empty box without an error. */
async function assertValidPicture(sourceDirectory: string, picture: string): Promise<void> {
  const image = sharp(Buffer.from(readPictureSvg(sourceDirectory, picture)));
  await image.metadata().catch((error: Error) => {
    throw new CommandError([`picture "${picture}" is not a valid SVG: ${error.message.trim()}`]);
  });
}

/** Returns one error per unknown or malformed picture in `source`, the data of `filePath`. */
export async function findPictureErrors(
  sourceDirectory: string,
  filePath: string,
  source: unknown,
): Promise<string[]> {
  const errorMessages: string[] = [];
  for (const picture of uniq(listPictures(source))) {
    await collectRejection(assertValidPicture(sourceDirectory, picture), errorMessages);
  }
  return errorMessages.map((message) => `${filePath}: ${message}`);
}
