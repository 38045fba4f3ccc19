import { CONTENT_SERVER_PORT } from "@/dev/ports";
import { buildContent } from "@/scripts/content/buildContent";
import { OUTPUT_DIRECTORY, SOURCE_DIRECTORY } from "@/scripts/directories";

import { assertPortAvailable } from "./assertPortAvailable";
import { type FakeServer, startFakeServer } from "./fakeServer";
import { createPageRoutes } from "./pageRoutes";
import { registerRecognitionRoutes } from "./recognitionRoutes";

/** Builds the content and serves it on every interface, so that a phone on the LAN can connect. */
export async function startDevServer(): Promise<FakeServer> {
  await assertPortAvailable(CONTENT_SERVER_PORT);

  console.log("Building the content");
  const { warnings } = await buildContent({
    sourceDirectory: SOURCE_DIRECTORY,
    outputDirectory: OUTPUT_DIRECTORY,
  });
  for (const warning of warnings) console.warn(`Warning: ${warning}`);

  return startFakeServer({
    contentDirectory: OUTPUT_DIRECTORY,
    port: CONTENT_SERVER_PORT,
    host: "0.0.0.0",
    plugins: [createPageRoutes(SOURCE_DIRECTORY), registerRecognitionRoutes],
  });
}
