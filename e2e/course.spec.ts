import { statSync } from "node:fs";
import path from "node:path";

import { expect, test } from "@playwright/test";
import sumBy from "lodash/sumBy";

import { getBookPath } from "@/scripts/sources/mediaPaths";

import { publishContent } from "./support/builds";
import { readCourse } from "./support/course";
import { PUBLISHED_DIRECTORY, SOURCE_DIRECTORY } from "./support/directories";

test("the course builds with the README's totals and no warning", async () => {
  expect(await publishContent(SOURCE_DIRECTORY, PUBLISHED_DIRECTORY)).toEqual({
    stdout: expect.stringContaining(
      "Total: modules 25, words 544, videos 99, listening exercises 202, quiz questions 167",
    ),
    stderr: "",
  });
});

test("media and PDFs total at most 65 MB", () => {
  const totalBytes = sumBy(
    readCourse().manifest.volumes,
    ({ id, sizeBytes }) => sizeBytes + statSync(getBookPath(path.join(SOURCE_DIRECTORY, id))).size,
  );

  expect(totalBytes).toBeLessThanOrEqual(65_000_000);
});
