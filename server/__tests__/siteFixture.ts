import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

export const VALID_EVENT = {
  installId: "3f0c1c5e-8f5d-4a53-9d0e-6b1f3a2c7e41",
  event: "app_opened",
};
export const VOLUME_JSON = JSON.stringify({ words: Array(500).fill("der Buchfink") });

const FILES = {
  "secret.txt": "secret",
  "site-backup/secret.txt": "secret",
  "site/.secret": "secret",
  "site/.git/config": "secret",
  "site/media/.secret": "secret",
  "site/manifest.json": '{"version":1}',
  "site/volumes/a1-1/content.json": VOLUME_JSON,
  "site/media/clip.0123abcd.m4a": "0123456789",
  "site/media/track.0123abcd.m4a": "a".repeat(2000),
  "site/media/video.0123abcd.mp4": "a".repeat(2000),
  "site/media/video.0123abcd.vtt": "a".repeat(2000),
  "site/media/picture.0123abcd.webp": "a".repeat(2000),
};

/** Returns a temporary content directory that has private files inside and beside it. */
export function createSiteFixture() {
  const parentDirectory = mkdtempSync(path.join(tmpdir(), "buchfink-server-"));
  for (const [relativePath, text] of Object.entries(FILES)) {
    const filePath = path.join(parentDirectory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, text);
  }
  return path.join(parentDirectory, "site");
}

export function deleteSiteFixture(contentDirectory) {
  rmSync(path.dirname(contentDirectory), { recursive: true });
}
