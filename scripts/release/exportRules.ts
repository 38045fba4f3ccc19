import type { PlatformExport } from "./readExport";

const MAX_ANDROID_BYTES = 5_400_000;
const PRODUCTION_ENTRY_PATH = "/index.ts";
const DEVELOPMENT_DIRECTORY = "/dev/";

/** Returns one message per reason why an export must not be released. */
export function findViolations({ platform, sourcePaths, totalBytes }: PlatformExport): string[] {
  const violations = sourcePaths
    .filter((sourcePath) => sourcePath.startsWith(DEVELOPMENT_DIRECTORY))
    .map((sourcePath) => `the bundle contains the development file ${sourcePath}`);

  // With a different server root, no path would match DEVELOPMENT_DIRECTORY.
  if (!sourcePaths.includes(PRODUCTION_ENTRY_PATH)) {
    violations.push(`the source map does not list the production entry ${PRODUCTION_ENTRY_PATH}`);
  }
  if (platform === "android" && totalBytes > MAX_ANDROID_BYTES) {
    violations.push(`bundle and assets total ${totalBytes} bytes, limit ${MAX_ANDROID_BYTES}`);
  }
  return violations.map((violation) => `${platform}: ${violation}`);
}
