import { readFile } from "node:fs/promises";

import { PDFiumLibrary } from "@hyzyla/pdfium";
import sharp from "sharp";

type PageImageOptions = { pdfPath: string; pageNumber: number; heightPx: number };

const JPEG_QUALITY = 85;
const RGBA_CHANNEL_COUNT = 4;

/** Returns the page `pageNumber` (1-based) of `pdfPath` as a JPEG. */
export async function renderPageImage({
  pdfPath,
  pageNumber,
  heightPx,
}: PageImageOptions): Promise<Buffer> {
  const library = await PDFiumLibrary.init();
  try {
    const document = await library.loadDocument(await readFile(pdfPath));
    const page = document.getPage(pageNumber - 1);
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const size = {
      width: Math.round((heightPx * originalWidth) / originalHeight),
      height: heightPx,
    };
    const { data } = await page.render(size);
    document.destroy();
    const image = sharp(data, { raw: { ...size, channels: RGBA_CHANNEL_COUNT } });
    return await image.jpeg({ quality: JPEG_QUALITY }).toBuffer();
  } finally {
    library.destroy();
  }
}
