import { hash } from "node:crypto";

import type { ContentManifest, VolumeContent } from "@/src/data/contentSchemas";

import { assertSeparateDirectories } from "./assertSeparateDirectories";
import { compileCourse } from "./compileCourse";
import { findPageWarnings } from "./findPageWarnings";
import { computeRelease, writeRelease } from "./releaseFile";
import { assertOutputWritable, writeSite } from "./writeSite";

type BuildOptions = { sourceDirectory: string; outputDirectory: string };

/** `contents` is in the order of `manifest.volumes`. */
export type BuildResult = {
  manifest: ContentManifest;
  contents: VolumeContent[];
  warnings: string[];
};

/** Writes the static site. A `CommandError` is thrown only before the first write. */
export async function buildContent({
  sourceDirectory,
  outputDirectory,
}: BuildOptions): Promise<BuildResult> {
  assertSeparateDirectories(sourceDirectory, outputDirectory);
  const compiledVolumes = await compileCourse(sourceDirectory);
  const volumes = compiledVolumes.map(({ manifestEntry }) => manifestEntry);
  const contents = compiledVolumes.map(({ content }) => content);

  const contentHash = hash("sha256", JSON.stringify({ volumes, contents }));
  const release = computeRelease(sourceDirectory, contentHash);
  const manifest = { version: release.version, publishedAt: release.publishedAt, volumes };
  assertOutputWritable(outputDirectory, compiledVolumes);

  // Saving the version before publishing it ensures that no two contents share a version.
  writeRelease(sourceDirectory, release);
  writeSite(outputDirectory, manifest, compiledVolumes);
  return { manifest, contents, warnings: findPageWarnings(compiledVolumes) };
}
