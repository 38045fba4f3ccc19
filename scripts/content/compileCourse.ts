import { inspectCourse } from "@/scripts/sources/loadCourse";
import { assertNoProblems, collectProblems } from "@/scripts/sources/SourceError";
import type { VolumeSource } from "@/scripts/sources/sourceSchemas";
import { MAX_VOLUME_JSON_BYTES } from "@/src/data/contentSchemas";

import { type CompiledVolume, compileVolume, type VolumeInput } from "./compileVolume";
import { selectFingerprints } from "./fingerprints";
import { readBook } from "./readBook";
import { readVolumeMedia } from "./readVolumeMedia";

async function readVolumeInput(source: VolumeSource): Promise<{ input?: VolumeInput; problems: string[] }> {
  const bookProblems: string[] = [];
  const mediaProblems: string[] = [];
  const [pageTexts, media] = await Promise.all([
    collectProblems(readBook(source), bookProblems),
    collectProblems(readVolumeMedia(source), mediaProblems),
  ]);
  const input = pageTexts && media ? { source, media, pageTexts } : undefined;
  return { input, problems: [...bookProblems, ...mediaProblems] };
}

function findSizeProblems({ source, content }: CompiledVolume): string[] {
  const sizeBytes = Buffer.byteLength(JSON.stringify(content));
  if (sizeBytes <= MAX_VOLUME_JSON_BYTES) return [];
  return [
    `${source.directory}: the volume's JSON has ${sizeBytes} bytes; a phone stores at most ${MAX_VOLUME_JSON_BYTES}`,
  ];
}

/** Returns the published form of each volume, or throws a `SourceError`. Writes nothing. */
export async function compileCourse(sourceDirectory: string): Promise<CompiledVolume[]> {
  const { course, problems } = await inspectCourse(sourceDirectory);
  const results = await Promise.all(course.volumes.map(readVolumeInput));
  assertNoProblems([...problems, ...results.flatMap((result) => result.problems)]);
  const inputs = results.flatMap(({ input }) => input ?? []);

  const remainingFingerprints = selectFingerprints(inputs.flatMap((input) => input.pageTexts));
  const volumes = inputs.map((input) =>
    compileVolume(input, remainingFingerprints.splice(0, input.pageTexts.length), course.cast),
  );
  assertNoProblems(volumes.flatMap(findSizeProblems));
  return volumes;
}
