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

function appendErrorMessages(error: unknown, errorMessages: string[]): undefined {
  if (!(error instanceof CommandError)) throw error;
  errorMessages.push(...error.errorMessages);
}

/** On a `CommandError` of `operation`, appends to `errorMessages` and returns `undefined`. */
export function collectErrors<Result>(
  operation: () => Result,
  errorMessages: string[],
): Result | undefined {
  try {
    return operation();
  } catch (error) {
    return appendErrorMessages(error, errorMessages);
  }
}

/** Like `collectErrors`, for an asynchronous `operation`. */
export function collectRejection<Result>(
  operation: Promise<Result>,
  errorMessages: string[],
): Promise<Result | undefined> {
  return operation.catch((error) => appendErrorMessages(error, errorMessages));
}
