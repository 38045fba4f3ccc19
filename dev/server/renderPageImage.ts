import { readFile } from "node:fs/promises";
import path from "node:path";

import { type Canvas, createCanvas } from "@napi-rs/canvas";
import { getDocument, VerbosityLevel } from "pdfjs-dist/legacy/build/pdf.mjs";

type PageImageOptions = { pdfPath: string; pageNumber: number; heightPx: number };

const JPEG_QUALITY = 85;
const PDFJS_DIRECTORY = path.dirname(require.resolve("pdfjs-dist/package.json"));

/** Returns the page `pageNumber` (1-based) of `pdfPath` as a JPEG. */
export async function renderPageImage({
  pdfPath,
  pageNumber,
  heightPx,
}: PageImageOptions): Promise<Buffer> {
  const data = new Uint8Array(await readFile(pdfPath));
  const loadingTask = getDocument({
    data,
    standardFontDataUrl: `${PDFJS_DIRECTORY}/standard_fonts/`,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const document = await loadingTask.promise;
    const page = await document.getPage(pageNumber);
    const viewport = page.getViewport({ scale: heightPx / page.getViewport({ scale: 1 }).height });
    const canvas = createCanvas(Math.round(viewport.width), heightPx);
    // pdfjs-dist renders to this canvas under Node, but its types admit only the DOM canvas.
    await page.render({ canvas: canvas as Canvas & HTMLCanvasElement, viewport }).promise;
    return await canvas.encode("jpeg", JPEG_QUALITY);
  } finally {
    await loadingTask.destroy();
  }
}
