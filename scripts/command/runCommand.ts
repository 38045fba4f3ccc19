import { CommandError } from "./CommandError";

function isOptionError(error: NodeJS.ErrnoException): boolean {
  return String(error.code).startsWith("ERR_PARSE_ARGS_");
}

function reportError(error: NodeJS.ErrnoException): void {
  process.exitCode = 1;
  if (error instanceof CommandError) {
    console.error(`${error.message}\n\nErrors found: ${error.errorMessages.length}`);
  } else if (isOptionError(error) || error.syscall) {
    console.error(error.message);
  } else {
    console.error(error);
  }
}

/** Runs a command's `main`. A failure sets exit code 1; only a defect prints a stack trace. */
export function runCommand(main: () => Promise<void>): void {
  main().catch(reportError);
}
