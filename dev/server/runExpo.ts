import { spawn } from "node:child_process";
import { once } from "node:events";

const FORWARDED_SIGNALS = ["SIGINT", "SIGTERM"] as const;

/** Runs the Expo CLI in this terminal and returns its exit code, which is 1 if a signal kills it. */
export async function runExpo(
  expoArguments: string[],
  environment: Record<string, string>,
): Promise<number> {
  // On Windows the `expo` command is a batch file, which cannot be spawned without a shell.
  const child = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
    stdio: "inherit",
    env: { ...process.env, EXPO_NO_TELEMETRY: "1", ...environment },
  });
  for (const signal of FORWARDED_SIGNALS) process.once(signal, () => child.kill(signal));

  await once(child, "exit");
  return child.exitCode ?? 1;
}
