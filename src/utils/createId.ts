import { getRandomBytes } from "expo-crypto";
import { v4 } from "uuid";

const UUID_BYTE_COUNT = 16;

export function createId(): string {
  // Hermes has no global `crypto`, which uuid reads by default.
  return v4({ random: getRandomBytes(UUID_BYTE_COUNT) });
}
