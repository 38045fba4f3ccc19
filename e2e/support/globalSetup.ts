import path from "node:path";

import fastifyStatic from "@fastify/static";
import fastify from "fastify";

import { exportWebApp, publishContent } from "./builds";
import { PUBLISHED_DIRECTORY, SOURCE_DIRECTORY, WEB_EXPORT_DIRECTORY } from "./directories";

/** Returns the teardown function. */
export default async function startWebApp() {
  console.log("Building the content and the web app");
  await publishContent(SOURCE_DIRECTORY, PUBLISHED_DIRECTORY);
  await exportWebApp(WEB_EXPORT_DIRECTORY);

  const server = fastify({ forceCloseConnections: true });
  server.register(fastifyStatic, { root: path.resolve(WEB_EXPORT_DIRECTORY) });
  process.env.WEB_APP_URL = await server.listen({ port: 0, host: "127.0.0.1" });
  return () => server.close();
}
