import { createHash } from "node:crypto";

export function createSeededRandom(seed = 1) {
  let callCount = 0;
  return () => {
    callCount += 1;
    return createHash("sha256").update(`${seed}:${callCount}`).digest().readUInt32BE() / 2 ** 32;
  };
}
