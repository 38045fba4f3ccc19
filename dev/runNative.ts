import { lanNetwork } from "lan-network";

import { CommandError } from "@/scripts/command/CommandError";
import { runCommand } from "@/scripts/command/runCommand";

import { CONTENT_SERVER_PORT } from "./ports";
import { startDevServer } from "./server/devServer";
import { runExpo } from "./server/runExpo";

runCommand(async () => {
  const [platform, ...expoArguments] = process.argv.slice(2);
  if (platform !== "ios" && platform !== "android") {
    throw new CommandError([`platform: expected ios or android, received "${platform}"`]);
  }

  // The Expo CLI selects Metro's address with the same package, so both use one interface.
  const { address } = await lanNetwork();
  const contentUrl = `http://${address}:${CONTENT_SERVER_PORT}`;
  const server = await startDevServer();

  console.log(`Serving the content at ${contentUrl}`);
  process.exitCode = await runExpo([`run:${platform}`, ...expoArguments], {
    EXPO_PUBLIC_CONTENT_URL: contentUrl,
  }).finally(server.stop);
});
