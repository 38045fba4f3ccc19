import { once } from "node:events";
import { symlinkSync, writeFileSync } from "node:fs";
import http from "node:http";
import path from "node:path";
import { buffer } from "node:stream/consumers";
import { gunzipSync } from "node:zlib";

import { createContentServer } from "@/server/contentServer";

import { createSiteFixture, deleteSiteFixture, VOLUME_JSON } from "./siteFixture";

let contentDirectory, server, serverUrl;

beforeEach(async () => {
  contentDirectory = createSiteFixture();
  server = createContentServer({ contentDirectory, recordEvent: () => {} });
  serverUrl = await server.listen({ port: 0, host: "127.0.0.1" });
});

afterEach(async () => {
  await server.close();
  deleteSiteFixture(contentDirectory);
});

/** Unlike fetch, node:http neither normalizes the path nor decompresses the body. */
async function getResponse(requestPath, headers = {}) {
  const request = http.get(serverUrl, { path: requestPath, headers, agent: false });
  const [response] = await once(request, "response");
  return {
    statusCode: response.statusCode,
    headers: response.headers,
    body: await buffer(response),
  };
}

describe("JSON", () => {
  test.each(["/manifest.json", "/volumes/a1-1/content.json"])(
    "%s must be revalidated",
    async (url) => {
      const { headers } = await getResponse(url);

      expect(headers).toMatchObject({
        "cache-control": "no-cache",
        "content-type": "application/json; charset=utf-8",
        vary: "accept-encoding",
      });
    },
  );

  test("is compressed for a client that accepts gzip", async () => {
    const response = await getResponse("/volumes/a1-1/content.json", {
      "accept-encoding": "br, gzip",
    });

    expect(response.headers["content-encoding"]).toBe("gzip");
    expect(gunzipSync(response.body).toString()).toBe(VOLUME_JSON);
  });

  test("gets 304 when unchanged, despite no-cache and a new version query", async () => {
    const { headers } = await getResponse("/volumes/a1-1/content.json?version=1", {
      "accept-encoding": "gzip",
    });

    const response = await getResponse("/volumes/a1-1/content.json?version=2", {
      "accept-encoding": "gzip",
      "cache-control": "no-cache",
      "if-none-match": headers.etag,
    });

    expect(response.statusCode).toBe(304);
    expect(response.headers["content-encoding"]).toBeUndefined();
  });

  test.each([{}, { "accept-encoding": "gzip;q=0" }])(
    "is uncompressed given %j",
    async (headers) => {
      const response = await getResponse("/manifest.json", headers);

      expect(response.body.toString()).toBe('{"version":1}');
    },
  );

  test("is sent again after a change", async () => {
    const { headers } = await getResponse("/manifest.json", { "accept-encoding": "gzip" });
    writeFileSync(path.join(contentDirectory, "manifest.json"), '{"version":10}');

    const response = await getResponse("/manifest.json", {
      "accept-encoding": "gzip",
      "if-none-match": headers.etag,
    });

    expect(gunzipSync(response.body).toString()).toBe('{"version":10}');
  });

  test.each([
    ["a GET", "GET", {}],
    ["a HEAD", "HEAD", {}],
    ["a range request", "GET", { range: "bytes=0-3" }],
  ])("is complete after %s of the same file", async (_description, method, headers) => {
    await server.inject({
      method,
      url: "/manifest.json",
      headers: { ...headers, "accept-encoding": "gzip" },
    });

    const response = await getResponse("/manifest.json", { "accept-encoding": "gzip" });

    expect(gunzipSync(response.body).toString()).toBe('{"version":1}');
  });
});

describe("media", () => {
  test.each([
    ["track.0123abcd.m4a", "audio/mp4"],
    ["video.0123abcd.mp4", "video/mp4"],
    ["video.0123abcd.vtt", "text/vtt; charset=utf-8"],
    ["picture.0123abcd.webp", "image/webp"],
  ])("%s is immutable, uncompressed %s", async (fileName, contentType) => {
    const { headers } = await getResponse(`/media/${fileName}`, { "accept-encoding": "gzip" });

    expect(headers).toMatchObject({
      "cache-control": "public, max-age=31536000, immutable",
      "content-length": "2000",
      "content-type": contentType,
    });
  });

  test("supports a byte range", async () => {
    const response = await getResponse("/media/clip.0123abcd.m4a", { range: "bytes=2-5" });

    expect(response).toMatchObject({
      statusCode: 206,
      headers: { "content-range": "bytes 2-5/10" },
    });
    expect(response.body.toString()).toBe("2345");
  });

  test("gets 416 for a range beyond the end", async () => {
    const response = await getResponse("/media/clip.0123abcd.m4a", { range: "bytes=50-" });

    expect(response).toMatchObject({ statusCode: 416, headers: { "content-range": "bytes */10" } });
  });

  test("gets an uncacheable 404 when missing", async () => {
    const response = await getResponse("/media/missing.0123abcd.m4a");

    expect(response).toMatchObject({ statusCode: 404, headers: { "cache-control": "no-store" } });
  });
});

describe("private paths", () => {
  test.each([
    "/",
    "/media",
    "/media/",
    "/volumes/a1-1/",
    "/.secret",
    "/%2esecret",
    "/.git/config",
    "/media/.secret",
    "/../secret.txt",
    "/../site-backup/secret.txt",
    "/%2e%2e/secret.txt",
    "/media/../../secret.txt",
    "/media/..%2f..%2fsecret.txt",
    "/..%5csecret.txt",
    "/manifest.json%00",
    "/%ff",
  ])("rejects %s", async (requestPath) => {
    const { statusCode } = await getResponse(requestPath);

    expect([400, 403, 404]).toContain(statusCode);
  });

  test.each(["link.txt", "media/link.txt"])(
    "rejects %s, a symbolic link to an outside file",
    async (linkPath) => {
      const targetPath = path.join(contentDirectory, "../site-backup/secret.txt");
      symlinkSync(targetPath, path.join(contentDirectory, linkPath));

      const { statusCode } = await getResponse(`/${linkPath}`);

      expect(statusCode).toBe(404);
    },
  );
});
