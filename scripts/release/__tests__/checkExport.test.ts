import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { findViolations } from "@/scripts/release/exportRules";
import { listPackageDirectories } from "@/scripts/release/listPackageDirectories";
import { readExport } from "@/scripts/release/readExport";

const SCRIPT_PATH = path.join(__dirname, "../checkExport.ts");
const HERMES_BUNDLE = Buffer.alloc(1000, "c61fbc03c103191f", "hex");

let exportDirectory;

beforeEach(() => {
  exportDirectory = mkdtempSync(path.join(tmpdir(), "buchfink-export-"));
});

afterEach(() => {
  rmSync(exportDirectory, { recursive: true });
});

function writeExportFile(name, content) {
  writeFileSync(path.join(exportDirectory, name), content);
}

function writeExport(platforms) {
  const fileMetadata = {};
  for (const [platform, options] of Object.entries(platforms)) {
    const { sources = ["/index.ts"], assetBytes = 200, bundle = HERMES_BUNDLE } = options;
    writeExportFile(`${platform}.hbc`, bundle);
    writeExportFile(`${platform}.hbc.map`, JSON.stringify({ version: 3, sources }));
    writeExportFile(`${platform}-asset`, Buffer.alloc(assetBytes));
    fileMetadata[platform] = {
      bundle: `${platform}.hbc`,
      assets: [{ path: `${platform}-asset`, ext: "webp" }],
    };
  }
  writeExportFile("metadata.json", JSON.stringify({ version: 0, bundler: "metro", fileMetadata }));
}

function runCheck() {
  return spawnSync(process.execPath, ["--import", "tsx", SCRIPT_PATH, exportDirectory], {
    encoding: "utf8",
  });
}

function listViolations() {
  return readExport(exportDirectory).flatMap(findViolations);
}

test("prints the sizes and accepts an Android export of exactly the limit", () => {
  writeExport({ ios: {}, android: { assetBytes: 5_399_000 } });

  expect(runCheck()).toMatchObject({
    status: 0,
    stdout:
      "ios: bundle 1000 + assets 200 = 1200 bytes\n" +
      "android: bundle 1000 + assets 5399000 = 5400000 bytes\n",
  });
});

test("rejects an Android export one byte over the limit", () => {
  writeExport({ ios: {}, android: { assetBytes: 5_399_001 } });

  expect(runCheck()).toMatchObject({
    status: 1,
    stderr: "android: bundle and assets total 5400001 bytes, limit 5400000\n\nErrors found: 1\n",
  });
});

test("lists the development files of both bundles", () => {
  writeExport({
    ios: { sources: ["/index.ts", "/dev/fakeCamera.tsx"] },
    android: { sources: ["/index.ts", "/dev/testing/testApp.tsx"] },
  });

  expect(listViolations()).toEqual([
    "ios: the bundle contains the development file /dev/fakeCamera.tsx",
    "android: the bundle contains the development file /dev/testing/testApp.tsx",
  ]);
});

test("accepts a dependency's dev directory", () => {
  writeExport({ ios: { sources: ["/index.ts", "/node_modules/library/dev/log.js"] }, android: {} });

  expect(listViolations()).toEqual([]);
});

test("rejects source paths that are not relative to the repository root", () => {
  writeExport({ ios: { sources: ["/app/index.ts", "/app/dev/fakeCamera.tsx"] }, android: {} });

  expect(listViolations()).toEqual([
    "ios: the source map does not list the production entry /index.ts",
  ]);
});

test.each([
  ["ios", "android"],
  ["android", "ios"],
])("rejects an export without the %s bundle", (missingPlatform, exportedPlatform) => {
  writeExport({ [exportedPlatform]: {} });

  expect(() => readExport(exportDirectory)).toThrow(
    `${missingPlatform}: metadata.json lists no bundle`,
  );
});

test("rejects a plain JavaScript bundle", () => {
  writeExport({ ios: {}, android: { bundle: "var __BUNDLE_START_TIME__;" } });

  expect(() => readExport(exportDirectory)).toThrow("android: android.hbc is not Hermes bytecode");
});

test.each(["metadata.json", "ios.hbc", "ios.hbc.map"])("names a missing %s", (fileName) => {
  writeExport({ ios: {}, android: {} });
  const filePath = path.join(exportDirectory, fileName);
  rmSync(filePath);

  expect(() => readExport(exportDirectory)).toThrow(`ios: missing file ${filePath}`);
});

test("lists each package of either bundle once", () => {
  writeExport({
    ios: { sources: ["/index.ts", "/node_modules/zod/a.js", "/node_modules/@scope/ios/a.js"] },
    android: { sources: ["/node_modules/zod/b.js", "/node_modules/android/a.js"] },
  });

  expect(listPackageDirectories(exportDirectory)).toEqual([
    "node_modules/@scope/ios",
    "node_modules/android",
    "node_modules/zod",
  ]);
});
