import { hash } from "node:crypto";

import type { ContentManifest, VolumeContent } from "@/src/data/contentSchemas";

import { assertSeparateDirectories } from "./assertSeparateDirectories";
import { compileCourse } from "./compileCourse";
import { findPageWarnings } from "./findPageWarnings";
import { updateRelease } from "./updateRelease";
import { writeSite } from "./writeSite";

type BuildOptions = { sourceDirectory: string; outputDirectory: string };

/** `contents` is in the order of `manifest.volumes`. */
export type BuildResult = {
  manifest: ContentManifest;
  contents: VolumeContent[];
  warnings: string[];
};

/** Writes the static site. Invalid sources throw a `SourceError` before the first write. */
export async function buildContent({
  sourceDirectory,
  outputDirectory,
}: BuildOptions): Promise<BuildResult> {
  assertSeparateDirectories(sourceDirectory, outputDirectory);
  const compiledVolumes = await compileCourse(sourceDirectory);
  const volumes = compiledVolumes.map(({ manifestEntry }) => manifestEntry);
  const contents = compiledVolumes.map(({ content }) => content);

  const contentHash = hash("sha256", JSON.stringify({ volumes, contents }));
  const { version, publishedAt } = await updateRelease(sourceDirectory, contentHash);
  const manifest = { version, publishedAt, volumes };
  await writeSite(outputDirectory, manifest, compiledVolumes);
  return { manifest, contents, warnings: findPageWarnings(compiledVolumes) };
}
