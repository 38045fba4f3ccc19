import path from "node:path";

import { PDFDocument, StandardFonts } from "pdf-lib";

import { extractPageTexts } from "@/scripts/content/extractPageTexts";
import {
  createTemporaryDirectory,
  writeFixtureFile,
} from "@/scripts/sources/__tests__/courseFixture";

test("joins a word that changes its font, but not the columns of one line", async () => {
  const directory = createTemporaryDirectory();
  const document = await PDFDocument.create();
  const font = document.embedStandardFont(StandardFonts.Helvetica);
  const boldFont = document.embedStandardFont(StandardFonts.HelveticaBold);
  const page = document.addPage();
  page.setFontSize(10);
  page.drawText("spiel", { x: 300, y: 700, font });
  page.drawText("st", { x: 300 + font.widthOfTextAtSize("spiel", 10), y: 700, font: boldFont });
  page.drawText("Pause", { x: 20, y: 700, font });
  writeFixtureFile(directory, "book.pdf", await document.save());

  const pageTexts = await extractPageTexts(path.join(directory, "book.pdf"));

  expect(pageTexts).toEqual(["Pause spielst"]);
});
