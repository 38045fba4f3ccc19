import { parseArgs } from "node:util";

import { CommandError } from "@/scripts/command/CommandError";
import { runCommand } from "@/scripts/command/runCommand";

import { METRO_PORT } from "./ports";
import { assertPortAvailable } from "./server/assertPortAvailable";
import { startDevServer } from "./server/devServer";
import { runExpo } from "./server/runExpo";

const FAULT_NAMES = ["slow", "500", "refuse"];
const SLOW_RESPONSE_DELAY_MS = 3000;

function readFaultOption(): string | undefined {
  const { fault } = parseArgs({ options: { fault: { type: "string" } } }).values;
  if (fault !== undefined && !FAULT_NAMES.includes(fault)) {
    throw new CommandError([
      `--fault: expected one of ${FAULT_NAMES.join(", ")}, received "${fault}"`,
    ]);
  }
  return fault;
}

runCommand(async () => {
  const faultName = readFaultOption();
  await assertPortAvailable(METRO_PORT);
  const server = await startDevServer();
  if (faultName === "slow") server.setFault({ type: "slow", delayMs: SLOW_RESPONSE_DELAY_MS });
  if (faultName === "500") server.setFault({ type: "status", statusCode: 500 });
  if (faultName === "refuse") await server.stop();

  console.log(`Open http://localhost:${METRO_PORT}`);
  process.exitCode = await runExpo(["start", "dev", "--go", "--port", String(METRO_PORT)], {
    EXPO_OFFLINE: "1",
    EXPO_NO_METRO_LAZY: "1",
  }).finally(server.stop);
});
