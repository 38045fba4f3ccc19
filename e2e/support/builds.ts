import { execFile } from "node:child_process";
import { availableParallelism } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

function runNodeScript(moduleName: string, scriptArguments: string[]) {
  return promisify(execFile)(process.execPath, [require.resolve(moduleName), ...scriptArguments], {
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}

/** Runs the command of `npm run build:content`. */
export function publishContent(sourceDirectory: string, outputDirectory: string) {
  const options = ["--source", sourceDirectory, "--output", outputDirectory];
  return runNodeScript("tsx/cli", ["scripts/content/main.ts", ...options]);
}

export async function exportWebApp(outputDirectory: string) {
  const options = [
    ["--platform", "web", "--no-minify"],
    // On two cores, Metro's default is one worker.
    ["--max-workers", String(availableParallelism())],
    ["--output-dir", path.resolve(outputDirectory)],
  ].flat();
  // `expo export` accepts the project directory only as its last argument.
  await runNodeScript("expo/bin/cli", ["export", ...options, "dev"]);
}
