import { z } from "zod";

import { idSchema } from "@/src/data/contentSchemas";

import { createUniqueArraySchema, textSchema } from "./fieldSchemas";

/** Returns whether some order of all `tiles`, joined by spaces, equals `answer`. */
function canFormAnswer(tiles: string[], answer: string): boolean {
  if (tiles.length === 1) return tiles[0] === answer;
  return tiles.some((tile, tileIndex) => {
    if (tiles.indexOf(tile) < tileIndex || !answer.startsWith(`${tile} `)) return false;
    const remainingTiles = tiles.filter((_, index) => index !== tileIndex);
    return canFormAnswer(remainingTiles, answer.slice(tile.length + 1));
  });
}

const questionBaseSchema = z.strictObject({ id: idSchema, prompt: textSchema, answer: textSchema });

const choiceQuestionSourceSchema = questionBaseSchema
  .extend({ type: z.literal("choice"), options: createUniqueArraySchema(textSchema).min(2).max(4) })
  .refine(({ options, answer }) => options.includes(answer), {
    path: ["answer"],
    error: "expected one of the options",
  });

const buildQuestionSourceSchema = questionBaseSchema
  .extend({ type: z.literal("build"), tiles: z.array(textSchema).min(2) })
  .refine(({ tiles, answer }) => canFormAnswer(tiles, answer), {
    path: ["tiles"],
    error: "no order of the tiles, joined by spaces, equals the answer",
  });

export const questionSourceSchema = z.discriminatedUnion("type", [
  choiceQuestionSourceSchema,
  buildQuestionSourceSchema,
]);
