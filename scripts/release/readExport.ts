import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import sumBy from "lodash/sumBy";
import { z } from "zod";

import { CommandError } from "@/scripts/command/CommandError";

const PLATFORMS = ["ios", "android"] as const;
const HERMES_MAGIC_NUMBER = Buffer.from("c61fbc03c103191f", "hex");

const metadataSchema = z.object({
  fileMetadata: z.partialRecord(
    z.string(),
    z.object({ bundle: z.string(), assets: z.array(z.object({ path: z.string() })) }),
  ),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

type Platform = (typeof PLATFORMS)[number];

export type PlatformExport = {
  platform: Platform;
  bundleBytes: number;
  assetBytes: number;
  totalBytes: number;
  /** Relative to Metro's server root, with a leading slash. Metro omits JSON modules. */
  sourcePaths: string[];
};

function readPlatformExport(exportDirectory: string, platform: Platform): PlatformExport {
  function readFile(relativePath: string): Buffer {
    const filePath = path.join(exportDirectory, relativePath);
    if (!existsSync(filePath)) {
      throw new CommandError([`${platform}: missing file ${filePath}`]);
    }
    return readFileSync(filePath);
  }

  function readJson(relativePath: string): unknown {
    return JSON.parse(readFile(relativePath).toString());
  }

  const files = metadataSchema.parse(readJson("metadata.json")).fileMetadata[platform];
  if (!files) {
    throw new CommandError([`${platform}: metadata.json lists no bundle`]);
  }
  const bundle = readFile(files.bundle);
  if (!bundle.subarray(0, HERMES_MAGIC_NUMBER.length).equals(HERMES_MAGIC_NUMBER)) {
    throw new CommandError([`${platform}: ${files.bundle} is not Hermes bytecode`]);
  }
  const assetBytes = sumBy(files.assets, (asset) => readFile(asset.path).length);

  return {
    platform,
    bundleBytes: bundle.length,
    assetBytes,
    totalBytes: bundle.length + assetBytes,
    sourcePaths: sourceMapSchema.parse(readJson(`${files.bundle}.map`)).sources,
  };
}

/** Reads both platforms of an `expo export --source-maps`. Throws if any of its files is missing. */
export function readExport(exportDirectory: string): PlatformExport[] {
  return PLATFORMS.map((platform) => readPlatformExport(exportDirectory, platform));
}
