import { findViolations } from "./exportRules";
import { readExport } from "./readExport";

function checkExport(exportDirectory: string | undefined): void {
  if (!exportDirectory) {
    throw new Error("Usage: tsx scripts/release/checkExport.ts <exportDirectory>");
  }
  const platformExports = [
    readExport(exportDirectory, "ios"),
    readExport(exportDirectory, "android"),
  ];
  for (const { platform, bundleBytes, assetBytes, totalBytes } of platformExports) {
    console.log(`${platform}: bundle ${bundleBytes} + assets ${assetBytes} = ${totalBytes} bytes`);
  }

  const violations = platformExports.flatMap(findViolations);
  if (violations.length > 0) {
    throw new Error(violations.join("\n"));
  }
}

try {
  checkExport(process.argv[2]);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
