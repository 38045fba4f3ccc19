import path from "node:path";

import { readServerConfig } from "@/server/config";

import { createSiteFixture, deleteSiteFixture } from "./siteFixture";

const contentDirectory = createSiteFixture();
const jsonPath = path.join(contentDirectory, "manifest.json");

afterAll(() => deleteSiteFixture(contentDirectory));

test("defaults to the loopback interface, also when HOST is empty", () => {
  const config = readServerConfig({ CONTENT_DIRECTORY: contentDirectory, HOST: "" });

  expect(config).toEqual({ port: 8080, host: "127.0.0.1", contentDirectory });
});

test.each([
  [
    "a non-numeric port",
    { PORT: "http" },
    'PORT must be an integer from 0 to 65535, received "http"',
  ],
  ["a port out of range", { PORT: "65536" }, 'received "65536"'],
  ["a directory without a manifest", { CONTENT_DIRECTORY: __dirname }, "has no manifest.json"],
  ["a certificate without a key", { TLS_CERT_FILE: "cert.pem" }, "must be set together"],
  ["missing TLS files", { TLS_CERT_FILE: "a.pem", TLS_KEY_FILE: "b.pem" }, /"a.pem".*no such file/],
  [
    "TLS files that are not PEM",
    { TLS_CERT_FILE: jsonPath, TLS_KEY_FILE: jsonPath },
    "as a PEM certificate",
  ],
])("rejects %s", (_description, environment, expectedMessage) => {
  expect(() => readServerConfig({ CONTENT_DIRECTORY: contentDirectory, ...environment })).toThrow(
    expectedMessage,
  );
});
