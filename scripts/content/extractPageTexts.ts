import once from "lodash/once";
import { Piscina } from "piscina";

import { CommandError } from "@/scripts/command/CommandError";
import { readSourceFile } from "@/scripts/sources/sourceFiles";
import { VOLUME_CODES } from "@/src/data/contentSchemas";

// The worker parses the PDFs while the main thread reads the other sources. When idle, it does not
// delay the exit.
const getWorkerPool = once(
  () =>
    new Piscina<Uint8Array, string[]>({
      filename: require.resolve("./pdfTextWorker.mjs"),
      // Spares the worker the startup time and memory of tsx.
      execArgv: [],
      minThreads: 1,
      maxThreads: 1,
      // The worker receives all books at once, because the busy main thread dispatches nothing.
      concurrentTasksPerWorker: VOLUME_CODES.length,
    }),
);

/** Returns the text of each page of `pdfPath`. */
export async function extractPageTexts(pdfPath: string): Promise<string[]> {
  return getWorkerPool()
    .run(readSourceFile(pdfPath))
    .catch(({ message }: Error) => {
      throw new CommandError([`${pdfPath}: is not a readable PDF (${message})`]);
    });
}
