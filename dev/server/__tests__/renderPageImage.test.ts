import path from "node:path";

import { PDFDocument, rgb } from "pdf-lib";
import sharp from "sharp";

import { renderPageImage } from "@/dev/server/renderPageImage";
import {
  createTemporaryDirectory,
  writeFixtureFile,
} from "@/scripts/sources/__tests__/courseFixture";

test("renders pageNumber at heightPx in its own colors", async () => {
  const directory = createTemporaryDirectory();
  const document = await PDFDocument.create();
  document.addPage();
  document.addPage([60, 80]).drawRectangle({ width: 60, height: 80, color: rgb(1, 0, 0) });
  writeFixtureFile(directory, "book.pdf", await document.save());
  const pdfPath = path.join(directory, "book.pdf");

  const image = sharp(await renderPageImage({ pdfPath, pageNumber: 2, heightPx: 100 }));

  expect(await image.metadata()).toMatchObject({ format: "jpeg", width: 75, height: 100 });
  expect(await image.stats()).toMatchObject({ dominant: { r: 248, g: 8, b: 8 } });
});
