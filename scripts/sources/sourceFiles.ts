import { isUtf8 } from "node:buffer";
import { readdir, readFile } from "node:fs/promises";

import { normalizeText } from "./fieldSchemas";
import { SourceError } from "./SourceError";

function createReadError(sourcePath: string, { code }: NodeJS.ErrnoException): SourceError {
  const cause = code === "ENOENT" ? "does not exist" : `cannot be read (${code})`;
  return new SourceError([`${sourcePath}: ${cause}`]);
}

/** Returns the sorted entries of `directory`, without dotfiles such as `.DS_Store`. */
export async function listVisibleNames(directory: string): Promise<string[]> {
  const names = await readdir(directory).catch((error: NodeJS.ErrnoException) => {
    throw createReadError(directory, error);
  });
  return names.filter((name) => !name.startsWith(".")).sort();
}

export async function readSourceFile(filePath: string): Promise<Buffer> {
  return readFile(filePath).catch((error: NodeJS.ErrnoException) => {
    throw createReadError(filePath, error);
  });
}

/** Returns the UTF-8 text of `filePath` with LF line ends and no byte order mark. */
export async function readTextFile(filePath: string): Promise<string> {
  const bytes = await readSourceFile(filePath);
  if (!isUtf8(bytes)) throw new SourceError([`${filePath}: invalid encoding; save it as UTF-8`]);
  return new TextDecoder().decode(bytes).replace(/\r\n?/g, "\n");
}

/** Returns the normalized, non-empty lines of `filePath`. */
export async function readTextLines(filePath: string): Promise<string[]> {
  const text = await readTextFile(filePath);
  return text.split("\n").map(normalizeText).filter(Boolean);
}
