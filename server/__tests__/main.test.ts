import { spawn } from "node:child_process";
import { once } from "node:events";
import { writeFileSync } from "node:fs";
import https from "node:https";
import path from "node:path";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";

import { generate } from "selfsigned";

import { createSiteFixture, deleteSiteFixture, VALID_EVENT } from "./siteFixture";

const contentDirectory = createSiteFixture();
const childProcesses = [];

afterAll(() => {
  childProcesses.forEach((child) => child.kill());
  deleteSiteFixture(contentDirectory);
});

function spawnServer(environment = {}) {
  const child = spawn(process.execPath, ["--import", "tsx", "server/main.ts"], {
    env: { PORT: "0", CONTENT_DIRECTORY: contentDirectory, ...environment },
  });
  childProcesses.push(child);
  return child;
}

async function waitForUrl(child) {
  const [line] = await once(createInterface(child.stderr), "line");
  return new URL(line.split(" ").at(-1));
}

test("writes only events to stdout, as JSON lines", async () => {
  const child = spawnServer();
  const url = await waitForUrl(child);

  await fetch(new URL("manifest.json", url), { method: "HEAD" });
  await fetch(new URL("events", url), {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify(VALID_EVENT, null, 2),
  });
  child.kill("SIGTERM");

  expect(await text(child.stdout)).toBe(
    '{"installId":"3f0c1c5e-8f5d-4a53-9d0e-6b1f3a2c7e41","event":"app_opened"}\n',
  );
});

test("serves the manifest over HTTPS with the configured certificate", async () => {
  const { cert, private: key } = await generate([{ name: "commonName", value: "localhost" }], {
    keyType: "ec",
    algorithm: "sha256",
  });
  const certPath = path.join(contentDirectory, "../cert.pem");
  const keyPath = path.join(contentDirectory, "../key.pem");
  writeFileSync(certPath, cert);
  writeFileSync(keyPath, key);
  const url = await waitForUrl(spawnServer({ TLS_CERT_FILE: certPath, TLS_KEY_FILE: keyPath }));

  const request = https.get(`${url.origin}/manifest.json`, { ca: cert, servername: "localhost" });
  const [response] = await once(request, "response");

  expect(await text(response)).toBe('{"version":1}');
});

test("exits with code 0 on SIGTERM", async () => {
  const child = spawnServer();
  await waitForUrl(child);

  child.kill("SIGTERM");

  expect(await once(child, "exit")).toEqual([0, null]);
});

test("reports a busy port in one line and exits with code 1", async () => {
  const { port } = await waitForUrl(spawnServer());

  const child = spawnServer({ PORT: port });
  const [errorOutput, [exitCode]] = await Promise.all([text(child.stderr), once(child, "exit")]);

  expect(exitCode).toBe(1);
  expect(errorOutput).toBe(
    `Cannot start the content server: listen EADDRINUSE: address already in use 127.0.0.1:${port}\n`,
  );
});
