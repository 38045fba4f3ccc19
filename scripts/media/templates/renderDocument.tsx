import path from "node:path";

import type { Page } from "@playwright/test";
import type { ReactNode } from "react";
import { renderToStaticMarkup } from "react-dom/server";

import { readNormalizedText } from "@/scripts/media/files";
import type { CourseSource, VolumeSource } from "@/scripts/sources/sourceSchemas";

import { SourceDirectoryContext } from "./Picture";
import { createPaletteCss, getFontCss } from "./themeCss";

const BASE_STYLESHEET_PATH = path.join(__dirname, "base.css");

type DocumentOptions = {
  course: CourseSource;
  volume: VolumeSource;
  title: string;
  stylesheetPaths: string[];
  body: ReactNode;
};

/** Returns an HTML document with its fonts, styles and pictures inlined, usable as a job's input. */
export function renderDocument(options: DocumentOptions): string {
  const { course, volume, title, stylesheetPaths, body } = options;
  const stylesheets = [BASE_STYLESHEET_PATH, ...stylesheetPaths].map(readNormalizedText);
  const markup = renderToStaticMarkup(
    <html lang="de">
      <head>
        <meta charSet="utf-8" />
        <title>{title}</title>
        <style>{[getFontCss(), createPaletteCss(volume.code), ...stylesheets].join("\n")}</style>
      </head>
      <body>
        <SourceDirectoryContext value={course.directory}>{body}</SourceDirectoryContext>
      </body>
    </html>,
  );
  return `<!doctype html>${markup}`;
}

/** Shows `html` in `page` and waits for its fonts, on which every measurement depends. */
export async function loadDocument(page: Page, html: string): Promise<void> {
  await page.setContent(html);
  await page.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));
}
