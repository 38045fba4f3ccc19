import { expect, test } from "@playwright/test";
import sharp from "sharp";

import { brandPalette } from "@/src/theme/colors";

import { type Display, getCapturePath, PHONE, TABLET } from "./displays";

type Composition = { outputPath: string; display: Display; rows: string[][] };

const GAP_PX = 28;
const CORNER_RADIUS_PX = 36;
const WEBP_QUALITY = 88;
const MAX_FILE_BYTES = 300_000;

const COMPOSITIONS: Composition[] = [
  {
    outputPath: "screenshots/overview.webp",
    display: PHONE,
    rows: [
      ["scan-scanning", "book-page-hub", "book-words", "player-transcript", "player-video"],
      [
        "game-grid",
        "game-find-picture-correct",
        "game-memory-pairs",
        "quiz-sentence",
        "progress-summary",
      ],
    ],
  },
  {
    outputPath: "screenshots/tablet.webp",
    display: TABLET,
    rows: [["progress-practise-tab", "game-find-picture-correct"]],
  },
];

function createTile(display: Display, screenName: string): Promise<Buffer> {
  const { width, height } = display.viewport;
  const size = `width="${width}" height="${height}"`;
  const cornerMask = Buffer.from(`<svg ${size}><rect ${size} rx="${CORNER_RADIUS_PX}"/></svg>`);
  return sharp(getCapturePath(display, screenName))
    .resize(width, height)
    .composite([{ input: cornerMask, blend: "dest-in" }])
    .toBuffer();
}

for (const { outputPath, display, rows } of COMPOSITIONS) {
  test(outputPath, async () => {
    const columnWidth = display.viewport.width + GAP_PX;
    const rowHeight = display.viewport.height + GAP_PX;
    const tiles = rows.flatMap((screenNames, rowIndex) =>
      screenNames.map(async (screenName, columnIndex) => ({
        input: await createTile(display, screenName),
        left: GAP_PX + columnIndex * columnWidth,
        top: GAP_PX + rowIndex * rowHeight,
      })),
    );
    const canvas = sharp({
      create: {
        width: GAP_PX + rows[0].length * columnWidth,
        height: GAP_PX + rows.length * rowHeight,
        channels: 3,
        background: brandPalette.dark,
      },
    });

    const { size } = await canvas
      .composite(await Promise.all(tiles))
      .webp({ quality: WEBP_QUALITY, smartSubsample: true })
      .toFile(outputPath);

    expect(size).toBeLessThan(MAX_FILE_BYTES);
  });
}
