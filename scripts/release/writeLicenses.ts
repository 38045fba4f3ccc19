import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";
import { z } from "zod";

import { runCommand } from "@/scripts/command/runCommand";

import { listPackageDirectories } from "./listPackageDirectories";

const DEFAULT_EXPORT_DIRECTORY = "dist/app";
const OUTPUT_PATH = "assets/licenses.json";
const APACHE_LICENSE_PATH = "modules/text-recognizer/android/src/main/assets/tessdata/LICENSE";
const FONT_LICENSE_PATH = "assets/fonts/OFL.txt";

const packageSchema = z.object({ name: z.string(), license: z.string() });

type LicenseEntry = { name: string; license: string; text: string };

/** Joins the lines of each paragraph, because the screen wraps text itself. */
function readLicenseText(filePath: string): string {
  const paragraphs = readFileSync(filePath, "utf8")
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, " ")).join("\n\n");
}

function readPackageLicense(directory: string): LicenseEntry {
  const packageText = readFileSync(path.join(directory, "package.json"), "utf8");
  const { name, license } = packageSchema.parse(JSON.parse(packageText));
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry));
  const text = fileName
    ? readLicenseText(path.join(directory, fileName))
    : `https://spdx.org/licenses/${license}`;
  return { name, license, text };
}

/** The fonts, artwork, voice and Android libraries, which no source map lists. */
function listAssetLicenses(): LicenseEntry[] {
  return [
    { name: "Nunito", license: "OFL-1.1", text: readLicenseText(FONT_LICENSE_PATH) },
    {
      name: "Font Awesome Free",
      license: "OFL-1.1",
      text: "Copyright Fonticons, Inc. https://fontawesome.com/license/free",
    },
    {
      name: "Noto Emoji, SVOX Pico, Tesseract, Tesseract4Android, tessdata_fast",
      license: "Apache-2.0",
      text: readLicenseText(APACHE_LICENSE_PATH),
    },
    {
      name: "Leptonica, libjpeg, libpng",
      license: "Leptonica, IJG, libpng-2.0",
      text: "These are part of Tesseract4Android. This software is based in part on the work of the Independent JPEG Group. https://github.com/adaptech-cz/Tesseract4Android",
    },
  ];
}

runCommand(async () => {
  const directories = listPackageDirectories(process.argv[2] ?? DEFAULT_EXPORT_DIRECTORY);
  const packageLicenses = uniqBy(directories.map(readPackageLicense), "name");
  const licenses = [...listAssetLicenses(), ...sortBy(packageLicenses, "name")];
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 2)}\n`);
});
