import { z } from "zod";

import { idSchema } from "@/src/data/contentSchemas";

import { markedTextSchema, pictureSchema, textSchema } from "./fieldSchemas";

/** Every block except `box` and `selfCheck` is a numbered task. */
const taskSchema = z.strictObject({
  instruction: textSchema,
  /** The listening exercise of this task. The book prints its track number. */
  audioExercise: idSchema.optional(),
  /** An illustration beside the task. */
  picture: pictureSchema.optional(),
});

const dialogueBlockSchema = taskSchema.extend({
  type: z.literal("dialogue"),
  lines: z.array(z.strictObject({ speaker: idSchema, text: markedTextSchema })).min(2),
});

const textBlockSchema = taskSchema.extend({
  type: z.literal("text"),
  style: z.enum(["plain", "letter", "poster"]).default("plain"),
  title: textSchema.optional(),
  paragraphs: z.array(markedTextSchema).min(1),
});

const boxBlockSchema = z.strictObject({
  type: z.literal("box"),
  kind: z.enum(["grammar", "phrases", "tip"]),
  title: textSchema,
  /** The header of the table in `rows`. Use "–" for an empty cell. */
  columns: z.array(markedTextSchema).optional(),
  rows: z.array(z.array(markedTextSchema)).optional(),
  lines: z.array(markedTextSchema).optional(),
});

const gapsBlockSchema = taskSchema.extend({
  type: z.literal("gaps"),
  /** Prints the solutions in alphabetical order above the items. */
  hasWordBank: z.boolean().default(false),
  items: z.array(markedTextSchema).min(1),
});

const choiceBlockSchema = taskSchema.extend({
  type: z.literal("choice"),
  items: z
    .array(
      z
        .strictObject({
          question: markedTextSchema,
          options: z.array(textSchema).min(2),
          answer: textSchema,
        })
        .refine(({ options, answer }) => options.includes(answer), {
          path: ["answer"],
          error: "expected one of the options",
        }),
    )
    .min(1),
});

const trueFalseBlockSchema = taskSchema.extend({
  type: z.literal("trueFalse"),
  items: z.array(z.strictObject({ statement: markedTextSchema, isTrue: z.boolean() })).min(1),
});

/** The book shuffles the right column. */
const matchBlockSchema = taskSchema.extend({
  type: z.literal("match"),
  pairs: z.array(z.strictObject({ left: markedTextSchema, right: markedTextSchema })).min(2),
});

/** `items` are in the correct order. The book shuffles them for the learner to number. */
const sequenceBlockSchema = taskSchema.extend({
  type: z.literal("sequence"),
  items: z.array(markedTextSchema).min(3),
});

/** Each `prompt` (a question, scrambled words, a sentence to rewrite) gets a line to write on. */
const sentencesBlockSchema = taskSchema.extend({
  type: z.literal("sentences"),
  items: z.array(z.strictObject({ prompt: markedTextSchema, answer: textSchema })).min(1),
});

/** A row of pictures. A `caption` may contain gaps. */
const picturesBlockSchema = taskSchema.extend({
  type: z.literal("pictures"),
  items: z
    .array(z.strictObject({ picture: pictureSchema, caption: markedTextSchema }))
    .min(2)
    .max(6),
});

const writeBlockSchema = taskSchema.extend({
  type: z.literal("write"),
  example: markedTextSchema.optional(),
  /** The minimum. The book adds lines while the page has room. */
  lineCount: z.int().positive().default(2),
});

/** Partner work. `bubbles` are the alternating turns of a model exchange. */
const speakBlockSchema = taskSchema.extend({
  type: z.literal("speak"),
  bubbles: z.array(markedTextSchema).min(1).max(4),
});

/** Prints the module's `selfChecks`. */
const selfCheckBlockSchema = z.strictObject({ type: z.literal("selfCheck") });

export const blockSchema = z.discriminatedUnion("type", [
  dialogueBlockSchema,
  textBlockSchema,
  boxBlockSchema,
  gapsBlockSchema,
  choiceBlockSchema,
  trueFalseBlockSchema,
  matchBlockSchema,
  sequenceBlockSchema,
  sentencesBlockSchema,
  picturesBlockSchema,
  writeBlockSchema,
  speakBlockSchema,
  selfCheckBlockSchema,
]);

export type Block = z.infer<typeof blockSchema>;
export type BlockOf<Type extends Block["type"]> = Extract<Block, { type: Type }>;
export type TaskBlock = Exclude<Block, { type: "box" | "selfCheck" }>;

export function isTaskBlock(block: Block): block is TaskBlock {
  return "instruction" in block;
}
