import { MAX_VOLUME_JSON_BYTES } from "@/src/data/contentSchemas";

import type { CompiledVolume } from "./compileVolume";

export function findSizeErrors({ source, content }: CompiledVolume): string[] {
  const sizeBytes = Buffer.byteLength(JSON.stringify(content));
  if (sizeBytes <= MAX_VOLUME_JSON_BYTES) return [];
  return [
    `${source.directory}: the volume's JSON has ${sizeBytes} bytes; a phone stores at most ${MAX_VOLUME_JSON_BYTES}`,
  ];
}
