import { isUtf8 } from "node:buffer";
import { readdir, readFile } from "node:fs/promises";

import { CommandError } from "@/scripts/command/CommandError";

import { normalizeText } from "./fieldSchemas";

const REPLACEMENT_CHARACTER = "\uFFFD";

function createReadError(sourcePath: string, { code }: NodeJS.ErrnoException): CommandError {
  const cause = code === "ENOENT" ? "does not exist" : `cannot be read (${code})`;
  return new CommandError([`${sourcePath}: ${cause}`]);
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

/** Returns `bytes`, the UTF-8 content of `filePath`, with LF line ends and no byte order mark. */
export function decodeText(filePath: string, bytes: Buffer): string {
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, "\n");
  if (isUtf8(bytes)) return text;
  const lineIndex = text.split("\n").findIndex((line) => line.includes(REPLACEMENT_CHARACTER));
  throw new CommandError([`${filePath}:${lineIndex + 1}: invalid encoding; save it as UTF-8`]);
}

export async function readTextFile(filePath: string): Promise<string> {
  // A pasted no-break space looks like a space, but YAML accepts none after a key.
  return decodeText(filePath, await readSourceFile(filePath)).replaceAll("\u00A0", " ");
}

/** Returns the normalized, non-empty lines of `filePath`. */
export async function readTextLines(filePath: string): Promise<string[]> {
  const text = await readTextFile(filePath);
  return text.split("\n").map(normalizeText).filter(Boolean);
}
