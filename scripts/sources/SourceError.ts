/** A mistake in an editor's input. Each of `problems` is one line that names its location and cause. */
export class SourceError extends Error {
  readonly problems: string[];

  constructor(problems: string[]) {
    super(problems.join("\n"));
    this.name = "SourceError";
    this.problems = problems;
  }
}

export function assertNoProblems(problems: string[]): void {
  if (problems.length > 0) throw new SourceError(problems);
}

/** Resolves to `undefined` and appends to `problems` if `operation` rejects with a `SourceError`. */
export async function collectProblems<Result>(
  operation: Promise<Result>,
  problems: string[],
): Promise<Result | undefined> {
  try {
    return await operation;
  } catch (error) {
    if (!(error instanceof SourceError)) throw error;
    problems.push(...error.problems);
    return undefined;
  }
}
