import { createHash } from "node:crypto";
import { mkdirSync, renameSync, writeFileSync } from "node:fs";
import path from "node:path";

const HASH_LENGTH = 16;

export function computeHash(data: string | Buffer): string {
  return createHash("sha256").update(data).digest("hex").slice(0, HASH_LENGTH);
}

/** Creates the directory if needed. An interruption never leaves a partial file at `filePath`. */
export function writeFileAtomically(filePath: string, data: string | NodeJS.ArrayBufferView): void {
  const { dir: directory, base: fileName } = path.parse(filePath);
  const stagingPath = path.join(directory, `.${fileName}.${process.pid}`);
  mkdirSync(directory, { recursive: true });
  writeFileSync(stagingPath, data);
  renameSync(stagingPath, filePath);
}
