import { startFakeServer } from "@/dev/server/fakeServer";
import {
  createSiteFixture,
  deleteSiteFixture,
  VALID_EVENT,
  VOLUME_JSON,
} from "@/server/__tests__/siteFixture";

const CLIP_PATH = "/media/clip.0123abcd.m4a";
const VOLUME_PATH = "/volumes/a1-1/content.json";

const contentDirectory = createSiteFixture();
let server;

beforeEach(async () => {
  const registerPingRoute = async (instance) => {
    instance.get("/dev/ping", async () => "pong");
  };
  server = await startFakeServer({ contentDirectory, plugins: [registerPingRoute] });
});
afterEach(() => server.stop());
afterAll(() => deleteSiteFixture(contentDirectory));

const fetchPath = (path, options) => fetch(server.url + path, options);
const fetchText = async (path) => (await fetchPath(path)).text();
const fetchStatus = async (path) => (await fetchPath(path)).status;

describe("without a fault", () => {
  test("serves compressed JSON", async () => {
    expect(await fetchText(VOLUME_PATH)).toBe(VOLUME_JSON);
    expect(server.requests[0].byteCount).toBeLessThan(200);
  });

  test("records each request's path, status and body size", async () => {
    const { headers } = await fetchPath("/manifest.json?version=1");
    await fetchPath("/manifest.json?version=2", {
      headers: { "if-none-match": headers.get("etag"), "cache-control": "no-cache" },
    });
    await fetchPath(CLIP_PATH, { headers: { range: "bytes=0-3" } });

    expect(server.requests).toMatchObject([
      { method: "GET", path: "/manifest.json", statusCode: 200 },
      { method: "GET", path: "/manifest.json", statusCode: 304, byteCount: 0 },
      { method: "GET", path: CLIP_PATH, statusCode: 206, byteCount: 4 },
    ]);
  });

  test("records events", async () => {
    const headers = { "content-type": "application/json" };

    await fetchPath("/events", { method: "POST", headers, body: JSON.stringify(VALID_EVENT) });

    expect(server.events).toEqual([VALID_EVENT]);
  });

  test("allows a cross-origin conditional request", async () => {
    const { headers } = await fetchPath(VOLUME_PATH, {
      method: "OPTIONS",
      headers: {
        origin: "http://localhost:8081",
        "access-control-request-method": "GET",
        "access-control-request-headers": "cache-control,if-none-match",
      },
    });

    expect(headers.get("access-control-allow-headers")).toBe("cache-control,if-none-match");
  });

  test("exposes the ETag to other origins", async () => {
    const { headers } = await fetchPath(VOLUME_PATH);

    expect(headers.get("access-control-allow-origin")).toBe("*");
    expect(headers.get("access-control-expose-headers")).toBe("ETag");
  });
});

describe("faults", () => {
  test("slow withholds the response during delayMs", async () => {
    server.setFault({ type: "slow", delayMs: 600_000 });

    const response = fetchPath(CLIP_PATH, { signal: AbortSignal.timeout(200) });

    await expect(response).rejects.toMatchObject({ name: "TimeoutError" });
  });

  test("slow sends the complete response after delayMs", async () => {
    server.setFault({ type: "slow", delayMs: 10 });

    expect(await fetchText(CLIP_PATH)).toBe("0123456789");
  });

  test("captivePortal answers 200 with HTML", async () => {
    server.setFault({ type: "captivePortal" });

    const response = await fetchPath(CLIP_PATH);

    expect(response.status).toBe(200);
    expect(await response.text()).toMatch(/^<!doctype html>/);
  });

  test("stall sends half of the body and keeps the connection open", async () => {
    server.setFault({ type: "stall" });
    const controller = new AbortController();
    const reader = (await fetchPath(CLIP_PATH, { signal: controller.signal })).body.getReader();

    const { value } = await reader.read();
    setTimeout(() => controller.abort(), 100);

    expect(Buffer.from(value).toString()).toBe("01234");
    await expect(reader.read()).rejects.toMatchObject({ name: "AbortError" });
  });

  test.each([CLIP_PATH, VOLUME_PATH])("truncate closes the connection during %s", async (path) => {
    server.setFault({ type: "truncate" });

    await expect(fetchText(path)).rejects.toMatchObject({ message: "terminated" });
  });

  test("requestCount counts only requests that match pathPattern", async () => {
    server.setFault({ type: "status", statusCode: 500, pathPattern: /\.m4a$/g, requestCount: 2 });

    const statusCodes = [];
    for (const path of [VOLUME_PATH, CLIP_PATH, CLIP_PATH, CLIP_PATH]) {
      statusCodes.push(await fetchStatus(path));
    }

    expect(statusCodes).toEqual([200, 500, 500, 200]);
  });

  test("null clears the fault", async () => {
    server.setFault({ type: "status", statusCode: 404 });

    server.setFault(null);

    expect(await fetchStatus(CLIP_PATH)).toBe(200);
  });

  test("a plugin's routes are exempt", async () => {
    server.setFault({ type: "status", statusCode: 500 });

    expect(await fetchText("/dev/ping")).toBe("pong");
  });
});

describe("stop and restart", () => {
  test("stop refuses new connections", async () => {
    await server.stop();

    await expect(fetchPath(CLIP_PATH)).rejects.toMatchObject({ cause: { code: "ECONNREFUSED" } });
  });

  test("stop closes a stalled connection", async () => {
    server.setFault({ type: "stall" });
    const response = await fetchPath(CLIP_PATH);

    await server.stop();

    await expect(response.text()).rejects.toMatchObject({ message: "terminated" });
  });

  test("restart serves the same URL again", async () => {
    await server.stop();

    await server.restart();

    expect(await fetchText(CLIP_PATH)).toBe("0123456789");
  });
});
