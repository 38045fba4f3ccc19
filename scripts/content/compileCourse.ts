import { assertNoErrors, collectRejection } from "@/scripts/command/CommandError";
import { inspectCourse } from "@/scripts/sources/loadCourse";
import type { VolumeSource } from "@/scripts/sources/sourceSchemas";

import { type CompiledVolume, compileVolume, type VolumeInput } from "./compileVolume";
import { findSizeErrors } from "./findSizeErrors";
import { selectFingerprints } from "./fingerprints";
import { type PendingBooks, readBook, startReadingBooks } from "./readBook";
import { readVolumeMedia } from "./readVolumeMedia";

async function readVolumeInput(
  source: VolumeSource,
  pendingBooks: PendingBooks,
): Promise<{ input?: VolumeInput; errorMessages: string[] }> {
  const bookErrors: string[] = [];
  const mediaErrors: string[] = [];
  const [pageTexts, media] = await Promise.all([
    collectRejection(readBook(source, pendingBooks), bookErrors),
    collectRejection(readVolumeMedia(source), mediaErrors),
  ]);
  const input = pageTexts && media ? { source, media, pageTexts } : undefined;
  return { input, errorMessages: [...bookErrors, ...mediaErrors] };
}

/** Returns the published form of each volume, or throws a `CommandError`. Writes nothing. */
export async function compileCourse(sourceDirectory: string): Promise<CompiledVolume[]> {
  // The PDFs take longest, so their worker starts first.
  const pendingBooks = startReadingBooks(sourceDirectory);
  const { course, errorMessages } = inspectCourse(sourceDirectory);
  const results = await Promise.all(
    course.volumes.map((volume) => readVolumeInput(volume, pendingBooks)),
  );
  assertNoErrors([...errorMessages, ...results.flatMap((result) => result.errorMessages)]);
  const inputs = results.flatMap(({ input }) => input ?? []);

  const fingerprints = selectFingerprints(inputs.flatMap((input) => input.pageTexts));
  const volumes: CompiledVolume[] = [];
  let pageOffset = 0;
  for (const input of inputs) {
    const endOffset = pageOffset + input.pageTexts.length;
    volumes.push(compileVolume(input, fingerprints.slice(pageOffset, endOffset), course.cast));
    pageOffset = endOffset;
  }
  assertNoErrors(volumes.flatMap(findSizeErrors));
  return volumes;
}
