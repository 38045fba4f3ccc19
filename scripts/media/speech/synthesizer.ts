import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import once from "lodash/once";

import { computeHash, writeFileAtomically } from "@/scripts/media/files";

import { createPicoEngine } from "./picoEngine";

const CACHE_DIRECTORY = path.join(__dirname, "../../../node_modules/.cache/buchfink-speech");

export type SynthesizeSpeech = (markup: string) => Promise<Int16Array>;

/** Caches samples by markup, so correcting one line of a dialogue synthesizes only that line. */
export function createSynthesizer(): SynthesizeSpeech {
  const getEngine = once(createPicoEngine);
  return async (markup) => {
    const cachePath = path.join(CACHE_DIRECTORY, `${computeHash(markup)}.pcm`);
    if (!existsSync(cachePath)) {
      const runEngine = await getEngine();
      const { buffer, byteOffset, byteLength } = runEngine(markup);
      writeFileAtomically(cachePath, Buffer.from(buffer, byteOffset, byteLength));
    }
    return new Int16Array(new Uint8Array(readFileSync(cachePath)).buffer);
  };
}
