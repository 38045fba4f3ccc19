import path from "node:path";

import noop from "lodash/noop";

import { assertNoErrors } from "@/scripts/command/CommandError";
import { listVolumeIds } from "@/scripts/sources/loadCourse";
import { getBookPath } from "@/scripts/sources/mediaPaths";
import { formatIssues } from "@/scripts/sources/readYamlFile";
import type { ModuleSource, VolumeSource } from "@/scripts/sources/sourceSchemas";

import { extractPageTexts } from "./extractPageTexts";

export type PendingBooks = Record<string, Promise<string[]>>;

/** Starts the text extraction of every volume's PDF, and returns the page texts by volume id. */
export function startReadingBooks(sourceDirectory: string): PendingBooks {
  const pendingBooks: PendingBooks = {};
  for (const volumeId of listVolumeIds(sourceDirectory)) {
    pendingBooks[volumeId] = extractPageTexts(getBookPath(path.join(sourceDirectory, volumeId)));
    // `readBook` reports the error later, so it must not count as an unhandled rejection.
    pendingBooks[volumeId].catch(noop);
  }
  return pendingBooks;
}

function findPagesBeyondBook(module: ModuleSource, pageCount: number): string[] {
  const issues = module.pages.flatMap(({ number }, index) => {
    const message = `page ${number} is beyond the PDF, whose last page is ${pageCount}`;
    return number > pageCount ? { path: ["pages", index, "number"], message } : [];
  });
  return formatIssues(module, issues);
}

/** Returns the text of each page of the PDF of `volume`, which must cover all its modules. */
export async function readBook(
  volume: VolumeSource,
  pendingBooks: PendingBooks,
): Promise<string[]> {
  const bookPath = getBookPath(volume.directory);
  const pageTexts = await pendingBooks[volume.id];
  const errorMessages = volume.modules.flatMap((module) =>
    findPagesBeyondBook(module, pageTexts.length),
  );
  if (pageTexts.every((text) => text === "")) {
    errorMessages.push(`${bookPath}: has no text; export it with a text layer, not as images`);
  }
  assertNoErrors(errorMessages);
  return pageTexts;
}
