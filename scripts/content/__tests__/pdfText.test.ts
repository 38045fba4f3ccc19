import { PDFDocument, StandardFonts } from "pdf-lib";

import { writeFixtureFile } from "@/scripts/sources/__tests__/courseFixture";

import { BREAK_TEXT, createBuildDirectories, readJson, runBuild } from "./buildFixture";

test("joins a word that changes its font, but not the columns of one line", async () => {
  const { source, output } = await createBuildDirectories();
  const document = await PDFDocument.create();
  const font = document.embedStandardFont(StandardFonts.Helvetica);
  const boldFont = document.embedStandardFont(StandardFonts.HelveticaBold);
  const page = document.addPage();
  page.setFontSize(10);
  page.drawText("spiel", { x: 300, y: 700, font });
  page.drawText("st", { x: 300 + font.widthOfTextAtSize("spiel", 10), y: 700, font: boldFont });
  page.drawText(BREAK_TEXT, { x: 20, y: 700, font });
  writeFixtureFile(source, "a1-2/book.pdf", await document.save());

  runBuild(source, output);

  const { pages } = readJson(output, "volumes/a1-2/content.json");
  expect(pages[0].textFingerprint.slice(0, 2)).toEqual(["spielst", "nach"]);
});
