import { realpathSync } from "node:fs";
import path from "node:path";

import fastifyStatic, { type FastifyStaticOptions } from "@fastify/static";
import type { FastifyInstance } from "fastify";

import { addCompressionHook } from "./compression";

type StaticRouteOptions = { contentDirectory: string };

/** @fastify/static rejects `..` segments but follows symbolic links out of `rootDirectory`. */
function isInsideRoot(pathname: string, rootDirectory: string): boolean {
  try {
    const filePath = realpathSync.native(path.join(rootDirectory, pathname));
    return filePath.startsWith(realpathSync.native(rootDirectory) + path.sep);
  } catch {
    return false;
  }
}

const SHARED_STATIC_OPTIONS = {
  allowedPath: isInsideRoot,
  decorateReply: false,
  dotfiles: "ignore",
  index: false,
} satisfies Partial<FastifyStaticOptions>;

/** Media is never compressed, because download progress and seeking need `Content-Length`. */
export async function registerMediaRoutes(
  server: FastifyInstance,
  { contentDirectory }: StaticRouteOptions,
): Promise<void> {
  await server.register(fastifyStatic, {
    ...SHARED_STATIC_OPTIONS,
    root: path.resolve(contentDirectory, "media"),
    prefix: "/media/",
    maxAge: "365d",
    immutable: true,
  });
}

export async function registerCatalogRoutes(
  server: FastifyInstance,
  { contentDirectory }: StaticRouteOptions,
): Promise<void> {
  // The app sends `no-cache` to bypass the device's HTTP cache. @fastify/static treats that as a
  // forced reload and ignores `If-None-Match`, although the directive addresses only caches.
  server.addHook("onRequest", async (request) => {
    if (request.headers["if-none-match"]) delete request.headers["cache-control"];
  });
  addCompressionHook(server);

  await server.register(fastifyStatic, {
    ...SHARED_STATIC_OPTIONS,
    root: path.resolve(contentDirectory),
    setHeaders: (reply) => reply.headers({ "cache-control": "no-cache", vary: "accept-encoding" }),
  });
}
