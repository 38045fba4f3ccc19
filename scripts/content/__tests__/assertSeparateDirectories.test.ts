import { symlinkSync } from "node:fs";
import path from "node:path";

import { assertSeparateDirectories } from "@/scripts/content/assertSeparateDirectories";
import { createTemporaryDirectory } from "@/scripts/sources/__tests__/courseFixture";

const source = createTemporaryDirectory();

test.each([".", "..", "dist/site"])("refuses the output %s relative to the source", (output) => {
  expect(() => assertSeparateDirectories(source, path.join(source, output))).toThrow("overlaps");
});

test("refuses an output that a symbolic link puts inside the source", () => {
  const linkPath = path.join(createTemporaryDirectory(), "link");
  symlinkSync(source, linkPath);

  expect(() => assertSeparateDirectories(source, path.join(linkPath, "site"))).toThrow("overlaps");
});

test("accepts a sibling whose name starts with the source's name", () => {
  expect(() => assertSeparateDirectories(source, `${source}-site`)).not.toThrow();
});
