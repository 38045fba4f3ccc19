import { existsSync, realpathSync } from "node:fs";
import path from "node:path";

import { CommandError } from "@/scripts/command/CommandError";

/** Resolves symbolic links, also where the end of `absolutePath` does not exist yet. */
function resolveLinks(absolutePath: string): string {
  if (existsSync(absolutePath)) return realpathSync.native(absolutePath);
  return path.join(resolveLinks(path.dirname(absolutePath)), path.basename(absolutePath));
}

export function assertSeparateDirectories(sourceDirectory: string, outputDirectory: string): void {
  const [sourcePrefix, outputPrefix] = [sourceDirectory, outputDirectory].map((directory) =>
    path.join(resolveLinks(path.resolve(directory)), path.sep),
  );
  if (sourcePrefix.startsWith(outputPrefix) || outputPrefix.startsWith(sourcePrefix)) {
    throw new CommandError([
      `${outputDirectory}: the output directory overlaps the source directory ${sourceDirectory}`,
    ]);
  }
}
