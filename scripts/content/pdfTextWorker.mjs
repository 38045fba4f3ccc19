// @ts-check
import { getDocument, VerbosityLevel } from "pdfjs-dist/legacy/build/pdf.mjs";

/** A gap below this fraction of the font size is kerning, not a space. */
const MAX_KERNING_FRACTION = 0.1;

/**
 * A ligature or a change of font splits a word into items, so adjacent items are joined.
 * @param {import("pdfjs-dist").PDFPageProxy} page
 * @returns {Promise<string>}
 */
async function extractPageText(page) {
  const { items } = await page.getTextContent();
  page.cleanup();
  let text = "";
  let previousEnd = { x: Infinity, y: Infinity };
  for (const item of items) {
    if (!("str" in item)) continue;
    const [x, y] = item.transform.slice(-2);
    const gap = Math.hypot(x - previousEnd.x, y - previousEnd.y);
    text += gap < item.height * MAX_KERNING_FRACTION ? item.str : ` ${item.str}`;
    previousEnd = { x: x + item.width, y };
  }
  return text.trim();
}

/**
 * The default export is the task that Piscina runs.
 * @param {Uint8Array} data
 * @returns {Promise<string[]>}
 */
export default async function extractDocumentTexts(data) {
  const loadingTask = getDocument({ data, verbosity: VerbosityLevel.ERRORS });
  try {
    const document = await loadingTask.promise;
    const pageTexts = [];
    for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
      pageTexts.push(await extractPageText(await document.getPage(pageNumber)));
    }
    return pageTexts;
  } finally {
    await loadingTask.destroy();
  }
}
