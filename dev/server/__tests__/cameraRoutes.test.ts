import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { PDFDocument } from "pdf-lib";

import { startFakeServer } from "@/dev/server/fakeServer";
import { createPageRoutes } from "@/dev/server/pageRoutes";
import { registerRecognitionRoutes } from "@/dev/server/recognitionRoutes";
import { createSiteFixture, deleteSiteFixture } from "@/server/__tests__/siteFixture";

const directory = createSiteFixture();
let server;

beforeAll(async () => {
  const document = await PDFDocument.create();
  for (const text of ["Inhalt", "Schule"]) {
    document.addPage([600, 800]).drawText(text, { x: 300, y: 620, size: 24 });
  }
  mkdirSync(path.join(directory, "a1-1"));
  writeFileSync(path.join(directory, "a1-1/book.pdf"), await document.save());

  const plugins = [createPageRoutes(directory), registerRecognitionRoutes];
  server = await startFakeServer({ contentDirectory: directory, plugins });
});

afterAll(async () => {
  await server.stop();
  deleteSiteFixture(directory);
});

function postImage(image) {
  return fetch(`${server.url}/dev/recognize`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({ image }),
  });
}

test("returns a page's text as one text box", async () => {
  const response = await fetch(`${server.url}/dev/pages/a1-1/2/text-boxes`);

  expect(await response.json()).toEqual([{ text: "Schule", x: 0, y: 0, width: 1, height: 1 }]);
});

test("recognizes a word and its position in a rendered page", async () => {
  const imageResponse = await fetch(`${server.url}/dev/pages/a1-1/2/image.jpg`);
  const image = Buffer.from(await imageResponse.arrayBuffer());

  const response = await postImage(`data:image/jpeg;base64,${image.toString("base64")}`);

  expect(await response.json()).toMatchObject([
    { text: "Schule", x: expect.closeTo(0.5, 1), y: expect.closeTo(0.2, 1) },
  ]);
});

test.each([
  "a1-1/3/image.jpg",
  "a1-1/0/text-boxes",
  "b1-1/1/image.jpg",
  "..%2fsite%2fa1-1/1/text-boxes",
])("answers 404 for %s", async (pagePath) => {
  const response = await fetch(`${server.url}/dev/pages/${pagePath}`);

  expect(response.status).toBe(404);
});

test("rejects an image that is not a data URL", async () => {
  const response = await postImage("page.jpg");

  expect(response.status).toBe(400);
});
