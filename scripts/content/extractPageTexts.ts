import { getDocument, type PDFPageProxy, VerbosityLevel } from "pdfjs-dist/legacy/build/pdf.mjs";

import { SourceError } from "@/scripts/sources/SourceError";
import { readSourceFile } from "@/scripts/sources/sourceFiles";

/** A gap below this fraction of the font size is kerning, not a space. */
const MAX_KERNING_FRACTION = 0.1;

/** A ligature or a change of font splits a word into items, so adjacent items are joined. */
async function extractPageText(page: PDFPageProxy): Promise<string> {
  const { items } = await page.getTextContent();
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

/** Returns the text of each page of `pdfPath`. */
export async function extractPageTexts(pdfPath: string): Promise<string[]> {
  const data = new Uint8Array(await readSourceFile(pdfPath));
  const loadingTask = getDocument({ data, verbosity: VerbosityLevel.ERRORS });
  try {
    const document = await loadingTask.promise;
    const pageTexts: string[] = [];
    for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
      pageTexts.push(await extractPageText(await document.getPage(pageNumber)));
    }
    return pageTexts;
  } catch (error) {
    throw new SourceError([`${pdfPath}: is not a readable PDF (${String(error)})`]);
  } finally {
    await loadingTask.destroy();
  }
}
