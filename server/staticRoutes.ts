import { realpathSync } from "node:fs";
import path from "node:path";

import fastifyCompress from "@fastify/compress";
import fastifyStatic, { type FastifyStaticOptions } from "@fastify/static";
import type { FastifyInstance } from "fastify";

type StaticRouteOptions = { contentDirectory: string };

/** Level 3 takes half the time of the default level, and one chunk holds a compressed volume. */
const GZIP_OPTIONS = { level: 3, chunkSize: 65_536 };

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
  // @fastify/compress would gzip the empty stream of a 304 and set `Content-Encoding`, which a
  // cache then merges into its stored response.
  server.addHook("onSend", async (_request, reply, payload) =>
    reply.statusCode === 304 ? null : payload,
  );

  await server.register(fastifyCompress, {
    encodings: ["gzip"],
    zlibOptions: GZIP_OPTIONS,
    detectAlreadyCompressed: false,
    globalDecompression: false,
  });
  await server.register(fastifyStatic, {
    ...SHARED_STATIC_OPTIONS,
    root: path.resolve(contentDirectory),
    setHeaders: (reply) => reply.headers({ "cache-control": "no-cache", vary: "accept-encoding" }),
  });
}
