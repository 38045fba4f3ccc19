import { assertNoErrors, CommandError } from "@/scripts/command/CommandError";
import { runCommand } from "@/scripts/command/runCommand";

import { findViolations } from "./exportRules";
import { readExport } from "./readExport";

runCommand(async () => {
  const exportDirectory = process.argv[2];
  if (!exportDirectory) {
    throw new CommandError(["Usage: tsx scripts/release/checkExport.ts <exportDirectory>"]);
  }
  const platformExports = readExport(exportDirectory);
  for (const { platform, bundleBytes, assetBytes, totalBytes } of platformExports) {
    console.log(`${platform}: bundle ${bundleBytes} + assets ${assetBytes} = ${totalBytes} bytes`);
  }
  assertNoErrors(platformExports.flatMap(findViolations));
});
