import type { FastifyInstance } from "fastify";

import { readServerConfig } from "./config";
import { createContentServer } from "./contentServer";

/** Node's default of 511 drops connection attempts when 1,000 clients connect at once. */
const CONNECTION_BACKLOG = 4096;
const SHUTDOWN_TIMEOUT_MS = 5000;

async function stopServer(server: FastifyInstance): Promise<void> {
  setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
}

async function startServer(): Promise<void> {
  const { port, host, contentDirectory, tls } = readServerConfig(process.env);
  const server = createContentServer({
    contentDirectory,
    tls,
    recordEvent: (event) => console.log(JSON.stringify(event)),
  });
  const url = await server.listen({ port, host, backlog: CONNECTION_BACKLOG });
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => stopServer(server));

  // stdout carries only events.
  console.error(`Serving ${contentDirectory} at ${url}`);
}

startServer().catch((error: Error) => {
  console.error(`Cannot start the content server: ${error.message}`);
  process.exitCode = 1;
});
