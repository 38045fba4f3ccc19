import { createHash } from "node:crypto";
import { mkdirSync, readFileSync } from "node:fs";
import path from "node:path";

import writeFileAtomic from "write-file-atomic";

const HASH_LENGTH = 16;

export function computeHash(data: string | Buffer): string {
  return createHash("sha256").update(data).digest("hex").slice(0, HASH_LENGTH);
}

/** Creates the directory if needed. An interruption never leaves a partial file at `filePath`. */
export function writeFileAtomically(filePath: string, data: string | Buffer): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileAtomic.sync(filePath, data);
}

/** Reads a text file that is a job input. Git may check it out with CRLF, which changes its hash. */
export function readNormalizedText(filePath: string): string {
  return readFileSync(filePath, "utf8").replaceAll("\r\n", "\n");
}
