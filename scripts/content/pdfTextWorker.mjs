// @ts-check
import { PDFiumLibrary } from "@hyzyla/pdfium";

/**
 * The default export is the task that Piscina runs.
 * @param {Uint8Array} data
 * @returns {Promise<string[]>}
 */
export default async function extractDocumentTexts(data) {
  // Each document gets its own instance, because `getText` does not free a page's memory.
  const library = await PDFiumLibrary.init();
  try {
    const document = await library.loadDocument(data);
    const pageTexts = Array.from(document.pages(), (page) =>
      page.getText().replace(/\s+/g, " ").trim(),
    );
    document.destroy();
    return pageTexts;
  } finally {
    library.destroy();
  }
}
