import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import sum from "lodash/sum";

import { startFakeServer } from "@/dev/server/fakeServer";

import { createFixtureCourse } from "./fixtureCourse";

const MEDIA_BYTE_COUNT = 2_000;
const SUBTITLES = `WEBVTT

00:00.000 --> 00:04.000
<v Mila>Hallo, Jonas!

00:10.000 --> 00:14.000
<v Jonas>Guten Morgen!
`;

const runningServers = [];
const contentDirectories = [];

afterEach(() => Promise.all(runningServers.splice(0).map((server) => server.stop())));
// A server that has just stopped may still be opening a file.
afterAll(() => contentDirectories.forEach((directory) => rmSync(directory, { recursive: true })));

/** Serves `course` until the test ends. */
export async function startFixtureServer(course = createFixtureCourse()) {
  const contentDirectory = mkdtempSync(path.join(tmpdir(), "buchfink-fixture-"));
  const textsByUrl = new Map();

  // Like the content build, this leaves an unchanged file untouched, so it keeps its ETag.
  function writeFile(url, text) {
    if (textsByUrl.get(url) === text) return;
    textsByUrl.set(url, text);
    mkdirSync(path.dirname(path.join(contentDirectory, url)), { recursive: true });
    writeFileSync(path.join(contentDirectory, url), text);
  }

  function writeVolume({ volume, content }) {
    const mediaSizes = {};
    for (const [, url] of JSON.stringify([volume, content]).matchAll(/"(media\/[\w.-]+)"/g)) {
      const text = url.endsWith(".vtt") ? SUBTITLES : url.padEnd(MEDIA_BYTE_COUNT);
      writeFile(url, text);
      mediaSizes[url] = text.length;
    }
    writeFile(`volumes/${volume.id}/content.json`, JSON.stringify({ ...content, mediaSizes }));
    return { ...volume, sizeBytes: sum(Object.values(mediaSizes)) };
  }

  /** Publishes the current state of `course`. */
  function publishVersion(version) {
    const volumes = course.volumes.map(writeVolume);
    writeFile(
      "manifest.json",
      JSON.stringify({ version, publishedAt: "2027-01-01T08:00:00Z", volumes }),
    );
  }

  publishVersion(course.version);
  const server = await startFakeServer({ contentDirectory });
  runningServers.push(server);
  contentDirectories.push(contentDirectory);
  return { server, course, publishVersion };
}
