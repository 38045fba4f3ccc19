import which from "which";

import { CommandError } from "@/scripts/command/CommandError";

/** The headless shell comes first, because it starts no browser interface. */
const CHROMIUM_COMMANDS = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
];

/** Returns `CHROMIUM_PATH` if it is set, otherwise the first Chromium executable on `PATH`. */
export function findChromiumPath(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  for (const command of commands) {
    const executablePath = which.sync(command, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new CommandError([
    `Chromium not found (tried ${commands.join(", ")}). Install it, or set CHROMIUM_PATH to its executable.`,
  ]);
}
