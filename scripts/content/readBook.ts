import { assertNoErrors } from "@/scripts/command/CommandError";
import { getBookPath } from "@/scripts/sources/mediaPaths";
import { formatIssues } from "@/scripts/sources/readYamlFile";
import type { ModuleSource, VolumeSource } from "@/scripts/sources/sourceSchemas";

import { extractPageTexts } from "./extractPageTexts";

function findPagesBeyondBook(module: ModuleSource, pageCount: number): string[] {
  const issues = module.pages.flatMap(({ number }, index) => {
    const message = `page ${number} is beyond the PDF, whose last page is ${pageCount}`;
    return number > pageCount ? { path: ["pages", index, "number"], message } : [];
  });
  return formatIssues(module, issues);
}

/** Returns the text of each page of the PDF of `volume`, which must cover all its modules. */
export async function readBook(volume: VolumeSource): Promise<string[]> {
  const bookPath = getBookPath(volume);
  const pageTexts = await extractPageTexts(bookPath);
  const errorMessages = volume.modules.flatMap((module) =>
    findPagesBeyondBook(module, pageTexts.length),
  );
  if (pageTexts.every((text) => text === "")) {
    errorMessages.push(`${bookPath}: has no text; export it with a text layer, not as images`);
  }
  assertNoErrors(errorMessages);
  return pageTexts;
}
