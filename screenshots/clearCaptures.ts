import { rm } from "node:fs/promises";

import { CAPTURE_DIRECTORY } from "./displays";

/** Keeps the capture of a renamed or removed state out of the compositions. */
export default async function clearCaptures(): Promise<void> {
  await rm(CAPTURE_DIRECTORY, { recursive: true, force: true });
}
