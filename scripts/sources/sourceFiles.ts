import { isUtf8 } from "node:buffer";
import { readdirSync, readFileSync } from "node:fs";

import { CommandError } from "@/scripts/command/CommandError";

import { normalizeText } from "./fieldSchemas";

const REPLACEMENT_CHARACTER = "\uFFFD";

/** Reads are synchronous, because for small files the thread pool costs more than the read. */
function readPath<Result>(sourcePath: string, read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const cause = code === "ENOENT" ? "does not exist" : `cannot be read (${code})`;
    throw new CommandError([`${sourcePath}: ${cause}`]);
  }
}

/** Returns the sorted entries of `directory`, without dotfiles such as `.DS_Store`. */
export function listVisibleNames(directory: string): string[] {
  const names = readPath(directory, () => readdirSync(directory));
  return names.filter((name) => !name.startsWith(".")).sort();
}

export function readSourceFile(filePath: string): Buffer {
  return readPath(filePath, () => readFileSync(filePath));
}

/** Returns `bytes`, the UTF-8 content of `filePath`, with LF line ends and no byte order mark. */
export function decodeText(filePath: string, bytes: Buffer): string {
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, "\n");
  if (isUtf8(bytes)) return text;
  const lineIndex = text.split("\n").findIndex((line) => line.includes(REPLACEMENT_CHARACTER));
  throw new CommandError([`${filePath}:${lineIndex + 1}: invalid encoding; save it as UTF-8`]);
}

export function readTextFile(filePath: string): string {
  // A pasted no-break space looks like a space, but YAML accepts none after a key.
  return decodeText(filePath, readSourceFile(filePath)).replaceAll("\u00A0", " ");
}

/** Returns the normalized, non-empty lines of `filePath`. */
export function readTextLines(filePath: string): string[] {
  return readTextFile(filePath).split("\n").map(normalizeText).filter(Boolean);
}
