import { Piscina } from "piscina";

import { CommandError } from "@/scripts/command/CommandError";
import { readSourceFile } from "@/scripts/sources/sourceFiles";

/** Keeps the worker between the volumes of one build. An idle worker does not delay the exit. */
const WORKER_IDLE_TIMEOUT_MS = 5000;

// The worker parses the PDFs while the main thread reads the media. The empty `execArgv` spares it
// the startup time and memory of tsx.
const workerPool = new Piscina<Uint8Array, string[]>({
  filename: require.resolve("./pdfTextWorker.mjs"),
  execArgv: [],
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: WORKER_IDLE_TIMEOUT_MS,
});

/** Returns the text of each page of `pdfPath`. */
export async function extractPageTexts(pdfPath: string): Promise<string[]> {
  return workerPool.run(await readSourceFile(pdfPath)).catch(({ message }: Error) => {
    throw new CommandError([`${pdfPath}: is not a readable PDF (${message})`]);
  });
}
