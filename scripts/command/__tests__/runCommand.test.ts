import { parseArgs } from "node:util";

import { assertNoErrors } from "@/scripts/command/CommandError";
import { runCommand } from "@/scripts/command/runCommand";

afterEach(() => {
  jest.restoreAllMocks();
  process.exitCode = undefined;
});

function captureFailure(main) {
  return new Promise((resolve) => {
    jest
      .spyOn(console, "error")
      .mockImplementation((output) => resolve({ output, exitCode: process.exitCode }));
    runCommand(main);
  });
}

test("prints the messages of a CommandError and their count", async () => {
  const failure = await captureFailure(async () => assertNoErrors(["first", "second"]));

  expect(failure).toEqual({ output: "first\nsecond\n\nErrors found: 2", exitCode: 1 });
});

test("prints an unknown option in one line", async () => {
  const failure = await captureFailure(async () => parseArgs({ args: ["--out"] }));

  expect(failure).toEqual({ output: "Unknown option '--out'", exitCode: 1 });
});
