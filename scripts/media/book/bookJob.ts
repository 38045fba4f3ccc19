import path from "node:path";

import { createElement } from "react";

import { CommandError } from "@/scripts/command/CommandError";
import type { RenderJob } from "@/scripts/media/renderJob";
import { loadDocument, renderDocument } from "@/scripts/media/templates/renderDocument";
import { SERIES_TITLE } from "@/scripts/media/templates/seriesTitle";
import { getBookPath } from "@/scripts/sources/mediaPaths";
import type { CourseSource, VolumeSource } from "@/scripts/sources/sourceSchemas";

import { Book, FIRST_LESSON_PAGE_NUMBER } from "./Book";
import { checkPageFits, fitPages } from "./fitPages";
import { rasterizeIcons } from "./rasterizeIcons";

const STYLESHEET_PATHS = ["page", "tasks", "texts", "boxes", "cover", "reference"].map((name) =>
  path.join(__dirname, "styles", `${name}.css`),
);

/** The content build finds a page's text by its index in the PDF, so the numbers must have no gap. */
function assertConsecutivePages(volume: VolumeSource): void {
  const pages = volume.modules.flatMap((module) => module.pages);
  for (const [index, { number, title }] of pages.entries()) {
    const expectedNumber = FIRST_LESSON_PAGE_NUMBER + index;
    if (number !== expectedNumber) {
      throw new CommandError([
        `${volume.directory}: page "${title}" has number ${number}, expected ${expectedNumber}`,
      ]);
    }
  }
}

export function createBookJob(course: CourseSource, volume: VolumeSource): RenderJob {
  const html = renderDocument({
    course,
    volume,
    title: `${SERIES_TITLE} ${volume.code}: ${volume.title}`,
    stylesheetPaths: STYLESHEET_PATHS,
    body: createElement(Book, { course, volume }),
  });
  return {
    outputPaths: [getBookPath(volume.directory)],
    inputs: html,
    render: async ({ temporaryPaths, getPage, reportWarning }) => {
      assertConsecutivePages(volume);
      const page = await getPage();
      await loadDocument(page, html);
      checkPageFits(await fitPages(page), reportWarning);
      await rasterizeIcons(page);
      await page.pdf({ path: temporaryPaths[0], preferCSSPageSize: true, printBackground: true });
    },
  };
}
