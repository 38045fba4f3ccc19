import { z } from "zod";

import { idSchema } from "@/src/data/contentSchemas";

import { markedTextSchema, pictureSchema, textSchema } from "./fieldSchemas";

const MAX_TABLE_ROW_COUNT = 6;

/** One narrated sentence or two, and one subtitle cue. The step's item appears as it is spoken. */
const stepSchema = z.strictObject({ say: textSchema, speaker: idSchema.default("fips") });

/** The mascot with a speech bubble that shows `text`, and a `picture` if the step has one. */
const mascotSceneSchema = z.strictObject({
  layout: z.literal("mascot"),
  pose: z.enum(["reading", "celebrating", "listening", "puzzled"]).default("reading"),
  steps: z
    .array(stepSchema.extend({ text: markedTextSchema, picture: pictureSchema.optional() }))
    .min(1),
});

/** Up to four picture cards. */
const cardsSceneSchema = z.strictObject({
  layout: z.literal("cards"),
  heading: markedTextSchema,
  steps: z
    .array(stepSchema.extend({ text: markedTextSchema, picture: pictureSchema }))
    .min(1)
    .max(4),
});

/** A step without a `row` comments on the table so far. */
const tableSceneSchema = z.strictObject({
  layout: z.literal("table"),
  heading: markedTextSchema,
  picture: pictureSchema.optional(),
  columns: z.array(markedTextSchema).optional(),
  steps: z
    .array(stepSchema.extend({ row: z.array(markedTextSchema).optional() }))
    .min(1)
    .refine(
      (steps) => steps.filter(({ row }) => row).length <= MAX_TABLE_ROW_COUNT,
      `expected at most ${MAX_TABLE_ROW_COUNT} rows`,
    ),
});

/** Up to three sentences, each drawn as a row of tiles, to show word order. */
const sentencesSceneSchema = z.strictObject({
  layout: z.literal("sentences"),
  heading: markedTextSchema,
  steps: z
    .array(
      stepSchema.extend({
        tiles: z.array(markedTextSchema).min(1),
        picture: pictureSchema.optional(),
      }),
    )
    .min(1)
    .max(3),
});

/** Up to four speech bubbles beside the speakers' pictures. `text` defaults to `say`. */
const dialogueSceneSchema = z.strictObject({
  layout: z.literal("dialogue"),
  heading: markedTextSchema,
  steps: z
    .array(stepSchema.extend({ text: markedTextSchema.optional() }))
    .min(1)
    .max(4),
});

export const sceneSchema = z.discriminatedUnion("layout", [
  mascotSceneSchema,
  cardsSceneSchema,
  tableSceneSchema,
  sentencesSceneSchema,
  dialogueSceneSchema,
]);

export type Scene = z.infer<typeof sceneSchema>;
