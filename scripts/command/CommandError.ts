/**
 * A failure that the command's user can correct, such as an invalid source file or a busy port.
 * Each of `errorMessages` is one line that names its location and cause.
 */
export class CommandError extends Error {
  readonly errorMessages: string[];

  constructor(errorMessages: string[]) {
    super(errorMessages.join("\n"));
    this.name = "CommandError";
    this.errorMessages = errorMessages;
  }
}

export function assertNoErrors(errorMessages: string[]): void {
  if (errorMessages.length > 0) throw new CommandError(errorMessages);
}

/** On a `CommandError` of `operation`, appends to `errorMessages` and resolves to `undefined`. */
export async function collectErrors<Result>(
  operation: Promise<Result>,
  errorMessages: string[],
): Promise<Result | undefined> {
  try {
    return await operation;
  } catch (error) {
    if (!(error instanceof CommandError)) throw error;
    errorMessages.push(...error.errorMessages);
    return undefined;
  }
}
