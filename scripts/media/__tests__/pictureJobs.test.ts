import path from "node:path";

import sharp from "sharp";

import { OutputStore } from "@/scripts/media/OutputStore";
import { planJobs } from "@/scripts/media/planJobs";
import { runJob } from "@/scripts/media/runJob";
import {
  createTemporaryDirectory,
  writeFixtureFile,
} from "@/scripts/sources/__tests__/courseFixture";

import { createTestContext } from "./testContext";

const WIDE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 20 10">
  <rect width="20" height="10" fill="black" />
</svg>`;

async function readPixel(picturePath, left, top) {
  const pixel = sharp(picturePath).extract({ left, top, width: 1, height: 1 });
  return [...(await pixel.raw().toBuffer())];
}

test("renders a wide SVG as a square WebP with transparent margins", async () => {
  const directory = createTemporaryDirectory();
  writeFixtureFile(directory, "artwork/tafel.svg", WIDE_SVG);
  const context = createTestContext({ directory, picture: "own:tafel" });
  const [job] = await planJobs(context, { group: "pictures" });

  await runJob(job, { store: new OutputStore(context.volume.directory) });

  const picturePath = path.join(directory, "a1-1/media/pictures/schule.webp");
  expect(await sharp(picturePath).metadata()).toMatchObject({
    format: "webp",
    width: 512,
    height: 512,
  });
  expect(await readPixel(picturePath, 256, 256)).toEqual([0, 0, 0, 255]);
  expect(await readPixel(picturePath, 256, 64)).toEqual([0, 0, 0, 0]);
});
