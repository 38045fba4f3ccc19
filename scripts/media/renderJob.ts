import type { Page } from "@playwright/test";

export type RenderContext = {
  /** Where to write each of the job's `outputPaths`. The runner moves the files on success. */
  temporaryPaths: string[];
  /** An empty directory for intermediate files. The runner deletes it after the job. */
  scratchDirectory: string;
  /** Launches Chromium on the first call. All jobs share the page, and the runner closes it. */
  getPage: () => Promise<Page>;
  /** Prints `message`, prefixed with the job's first output path. */
  reportWarning: (message: string) => void;
};

export type RenderJob = {
  /** The main file first, then the files that only fit that rendering, such as its subtitles. */
  outputPaths: string[];
  /**
   * A JSON value with everything that determines the outputs. The job runs when its hash changes,
   * so it must not contain an absolute path.
   */
  inputs: unknown;
  render: (context: RenderContext) => Promise<void>;
};
