import { z } from "zod";

import { DEFINITE_ARTICLES, idSchema, VOLUME_CODES } from "@/src/data/contentSchemas";

import { blockSchema } from "./blockSchemas";
import { pictureSchema, textSchema, voiceSchema } from "./fieldSchemas";
import type { FieldLocator } from "./readYamlFile";
import { sceneSchema } from "./sceneSchemas";

// `picture`, `scenes` and `blocks` are optional because only rendering reads them. An editor who
// supplies a picture, a video or a PDF leaves them out.

const speakerSchema = z.strictObject({
  id: idSchema,
  name: textSchema,
  voice: voiceSchema,
  picture: pictureSchema,
});

export const castSchema = z.array(speakerSchema);

export const volumeSourceSchema = z.strictObject({
  code: z.enum(VOLUME_CODES),
  title: textSchema,
  picture: pictureSchema.optional(),
  /** The cast members who introduce themselves on page 3. */
  introductions: z.array(z.strictObject({ speaker: idSchema, text: textSchema })).default([]),
});

/** The app and the book print the article, so one in the text would appear twice. */
function hasLeadingArticle(text: string): boolean {
  return DEFINITE_ARTICLES.some((article) => text.toLowerCase().startsWith(`${article} `));
}

const wordSourceSchema = z
  .strictObject({
    id: idSchema,
    article: textSchema
      .toLowerCase()
      .pipe(z.enum([...DEFINITE_ARTICLES, "none"]))
      .default("none"),
    lemma: textSchema,
    plural: textSchema.refine((text) => !hasLeadingArticle(text), "expected no article").optional(),
    isPluralOnly: z.boolean().optional(),
    example: textSchema.optional(),
    translations: z.record(z.string(), textSchema),
    picture: pictureSchema.optional(),
  })
  .refine(({ article, lemma }) => article === "none" || !hasLeadingArticle(lemma), {
    path: ["lemma"],
    error: "expected no article",
  })
  .refine(({ article, isPluralOnly }) => !isPluralOnly || article === "die", {
    path: ["article"],
    error: 'expected "die" with isPluralOnly',
  });

const audioExerciseSourceSchema = z.strictObject({
  id: idSchema,
  title: textSchema,
  lines: z.array(z.strictObject({ speaker: idSchema, text: textSchema })).min(1),
});

const videoSourceSchema = z.strictObject({
  id: idSchema,
  title: textSchema,
  scenes: z.array(sceneSchema).default([]),
});

const choiceQuestionSourceSchema = z.strictObject({
  id: idSchema,
  type: z.literal("choice"),
  prompt: textSchema,
  options: z.array(textSchema).min(2).max(4),
  answer: textSchema,
});

const buildQuestionSourceSchema = z.strictObject({
  id: idSchema,
  type: z.literal("build"),
  prompt: textSchema,
  tiles: z.array(textSchema).min(2),
  answer: textSchema,
});

const questionSourceSchema = z.discriminatedUnion("type", [
  choiceQuestionSourceSchema,
  buildQuestionSourceSchema,
]);

/** One "Ich kann …" box of a module's last page. Its questions are also the module's quiz. */
const selfCheckSchema = z.strictObject({
  statement: textSchema,
  questions: z.array(questionSourceSchema).min(1),
});

const pageSourceSchema = z.strictObject({
  number: z.int().positive(),
  title: textSchema,
  words: z.array(idSchema).default([]),
  videos: z.array(idSchema).default([]),
  audioExercises: z.array(idSchema).default([]),
  blocks: z.array(blockSchema).default([]),
});

export const moduleSourceSchema = z.strictObject({
  id: idSchema,
  number: z.int().positive(),
  title: textSchema,
  picture: pictureSchema.optional(),
  /** Speakers of this module only, in addition to the cast. */
  guests: castSchema.default([]),
  words: z.array(wordSourceSchema).default([]),
  pages: z.array(pageSourceSchema).min(1),
  audioExercises: z.array(audioExerciseSourceSchema).default([]),
  videos: z.array(videoSourceSchema).default([]),
  selfChecks: z.array(selfCheckSchema).default([]),
});

export type Speaker = z.infer<typeof speakerSchema>;
export type WordSource = z.infer<typeof wordSourceSchema>;
export type AudioExerciseSource = z.infer<typeof audioExerciseSourceSchema>;
export type VideoSource = z.infer<typeof videoSourceSchema>;
export type QuestionSource = z.infer<typeof questionSourceSchema>;
export type PageSource = z.infer<typeof pageSourceSchema>;

/** `filePath` is `<volume directory>/modules/<name>.yaml`. */
export type ModuleSource = z.infer<typeof moduleSourceSchema> & FieldLocator & { filePath: string };

/** `id` is the name of `directory`. `modules` are sorted by number. */
export type VolumeSource = z.infer<typeof volumeSourceSchema> &
  FieldLocator & {
    id: string;
    directory: string;
    modules: ModuleSource[];
  };

export type CourseSource = { directory: string; cast: Speaker[]; volumes: VolumeSource[] };
