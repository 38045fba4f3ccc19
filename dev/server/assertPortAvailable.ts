import { once } from "node:events";
import { createServer } from "node:net";

import { CommandError } from "@/scripts/command/CommandError";

export async function assertPortAvailable(port: number): Promise<void> {
  const server = createServer().listen(port);
  await once(server, "listening").catch((error: NodeJS.ErrnoException) => {
    if (error.code !== "EADDRINUSE") throw error;
    throw new CommandError([
      `Port ${port} is in use. Stop the process that listens on it, such as an earlier "npm run dev".`,
    ]);
  });
  await once(server.close(), "close");
}
