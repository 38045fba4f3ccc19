import sum from "lodash/sum";
import unzip from "lodash/unzip";

import { type Block, isTaskBlock } from "@/scripts/sources/blockSchemas";
import { parseMarkedText } from "@/scripts/sources/markedText";

// All lengths are character counts.
const GAP_PADDING_LENGTH = 7;
const MAX_SIDE_TABLE_LENGTH = 32;
const MAX_SIDE_BOX_LINE_LENGTH = 45;
const MAX_NARROW_ITEM_LENGTH = 48;
const MAX_NARROW_TEXT_LENGTH = 450;

/** Estimates the printed width of the marked `text` in characters. */
function estimateLength(text: string): number {
  return sum(
    parseMarkedText(text).map(
      (segment) => segment.text.length + (segment.type === "gap" ? GAP_PADDING_LENGTH : 0),
    ),
  );
}

export function estimateMaxLength(texts: string[]): number {
  return Math.max(0, ...texts.map(estimateLength));
}

function isNarrowBox(block: Block): boolean {
  if (block.type !== "box") return false;
  const { columns = [], rows = [], lines = [] } = block;
  const columnLengths = unzip([columns, ...rows]).map((cells) =>
    estimateMaxLength(cells.filter(Boolean)),
  );
  return (
    sum(columnLengths) <= MAX_SIDE_TABLE_LENGTH &&
    estimateMaxLength(lines) <= MAX_SIDE_BOX_LINE_LENGTH
  );
}

function isNarrowTask(block: Block): boolean {
  if (!isTaskBlock(block) || block.picture) return false;
  switch (block.type) {
    case "dialogue":
      return sum(block.lines.map((line) => estimateLength(line.text))) <= MAX_NARROW_TEXT_LENGTH;
    case "text":
      return sum(block.paragraphs.map(estimateLength)) <= MAX_NARROW_TEXT_LENGTH;
    case "gaps":
    case "sequence":
      return estimateMaxLength(block.items) <= MAX_NARROW_ITEM_LENGTH;
    case "speak":
    case "write":
      return true;
    default:
      return false;
  }
}

function canShareRow(blocks: Block[]): boolean {
  return blocks.some(isNarrowBox) && blocks.some(isNarrowTask);
}

/** Groups `blocks` into rows. A narrow box joins the preceding narrow task, or else the next one. */
export function arrangeBlocks(blocks: Block[]): Block[][] {
  const rows: Block[][] = [];
  for (const block of blocks) {
    const lastRow = rows.at(-1);
    if (lastRow?.length === 1 && canShareRow([lastRow[0], block])) lastRow.push(block);
    else rows.push([block]);
  }
  return rows;
}
