import { cp, readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { expect } from "@playwright/test";
import { parseDocument } from "yaml";

import type { Module } from "@/src/data/contentSchemas";

import { createLabelPattern } from "./support/AppDriver";
import { publishContent } from "./support/builds";
import { SOURCE_DIRECTORY } from "./support/directories";
import { test } from "./support/fixtures";

test.use({
  contentDirectory: async ({ contentDirectory }, provide, testInfo) => {
    const copyDirectory = testInfo.outputPath("published");
    await cp(contentDirectory, copyDirectory, { recursive: true });
    await provide(copyDirectory);
  },
});

async function renameModule(sourceDirectory: string, module: Module, title: string) {
  const fileName = `${String(module.number).padStart(2, "0")}.yaml`;
  const filePath = path.join(sourceDirectory, module.volumeId, "modules", fileName);
  const document = parseDocument(await readFile(filePath, "utf8"));
  document.set("title", title);
  await writeFile(filePath, document.toString());
}

test("republished content appears after a relaunch", async ({
  app,
  contentDirectory,
}, testInfo) => {
  const { module } = app.lesson;
  await app.launchAtContents();
  await expect(app.getByRole("button", createLabelPattern(module.title))).toBeVisible();

  const sourceDirectory = testInfo.outputPath("source");
  await cp(SOURCE_DIRECTORY, sourceDirectory, { recursive: true });
  await renameModule(sourceDirectory, module, "Ganz neu im Buch");
  await publishContent(sourceDirectory, contentDirectory);
  await app.launchAtContents();

  await expect(app.getByRole("button", createLabelPattern("Ganz neu im Buch"))).toBeVisible();
  await app.openSettings();
  await expect(app.getByText(`Content version ${app.course.manifest.version + 1}`)).toBeVisible();
});
