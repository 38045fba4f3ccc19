import { z } from "zod";

export const VOLUME_CODES = ["A1.1", "A1.2", "A2.1", "A2.2"] as const;
export const DEFINITE_ARTICLES = ["der", "die", "das"] as const;

/** Android cannot read a stored value above about 2 MB, and each volume is stored as one value. */
export const MAX_VOLUME_JSON_BYTES = 1_500_000;

export const idSchema = z
  .string()
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, "expected lowercase ASCII letters, digits and hyphens");

/** Admits no host and no parent directory, so the file name is also safe as a local file name. */
const mediaUrlSchema = z
  .string()
  .regex(/^media\/[a-z0-9-]+\.[a-f0-9]{8}\.[a-z0-9]+$/, "expected media/<name>.<hash>.<extension>");

const positiveIntegerSchema = z.int().positive();

export const volumeSchema = z.object({
  id: idSchema,
  code: z.enum(VOLUME_CODES),
  title: z.string(),
  imageUrl: mediaUrlSchema,
  pageCount: positiveIntegerSchema,
  moduleIds: z.array(z.string()),
  sizeBytes: z.int().nonnegative(),
});

export const contentManifestSchema = z.object({
  version: positiveIntegerSchema,
  publishedAt: z.iso.datetime(),
  volumes: z.array(volumeSchema).min(1),
});

const moduleSchema = z.object({
  id: z.string(),
  volumeId: z.string(),
  number: positiveIntegerSchema,
  title: z.string(),
  imageUrl: mediaUrlSchema,
  wordIds: z.array(z.string()),
  quizQuestionIds: z.array(z.string()),
});

const pageSchema = z.object({
  id: z.string(),
  volumeId: z.string(),
  number: positiveIntegerSchema,
  moduleId: z.string().nullable(),
  title: z.string().optional(),
  textFingerprint: z.array(z.string()),
  videoIds: z.array(z.string()),
  audioIds: z.array(z.string()),
  wordIds: z.array(z.string()),
});

const videoSchema = z.object({
  id: z.string(),
  title: z.string(),
  url: mediaUrlSchema,
  durationSec: positiveIntegerSchema,
  subtitleUrl: mediaUrlSchema.optional(),
});

const audioExerciseSchema = videoSchema.extend({
  trackNumber: positiveIntegerSchema,
  /** One line per utterance, as "Speaker: text". */
  transcript: z.string(),
});

const wordSchema = z.object({
  id: z.string(),
  moduleId: z.string(),
  lemma: z.string().min(1),
  article: z.enum([...DEFINITE_ARTICLES, "none"]),
  /** The plural without its article. */
  plural: z.string().optional(),
  isPluralOnly: z.boolean().optional(),
  example: z.string().optional(),
  translations: z.record(z.string(), z.string()),
  imageUrl: mediaUrlSchema,
  audioUrl: mediaUrlSchema,
});

const questionBaseSchema = z.object({
  id: z.string(),
  moduleId: z.string(),
  promptText: z.string(),
  promptAudioUrl: mediaUrlSchema,
  answer: z.string().min(1),
});

const choiceQuestionSchema = questionBaseSchema
  .extend({
    type: z.literal("choice"),
    options: z.array(z.string()).min(2),
    correctIndex: z.int().nonnegative(),
  })
  .refine(({ options, correctIndex }) => correctIndex < options.length, {
    path: ["correctIndex"],
    error: "expected an index into options",
  });

const buildQuestionSchema = questionBaseSchema.extend({
  type: z.literal("build"),
  tokens: z.array(z.string()).min(2),
});

export const volumeContentSchema = z.object({
  modules: z.array(moduleSchema),
  pages: z.array(pageSchema),
  videos: z.array(videoSchema),
  audioExercises: z.array(audioExerciseSchema),
  words: z.array(wordSchema),
  quizQuestions: z.array(z.discriminatedUnion("type", [choiceQuestionSchema, buildQuestionSchema])),
  /** The byte count of every media URL of the volume, including `Volume.imageUrl`. */
  mediaSizes: z.record(mediaUrlSchema, positiveIntegerSchema),
});

export type ContentManifest = z.infer<typeof contentManifestSchema>;
export type Volume = z.infer<typeof volumeSchema>;
export type VolumeCode = Volume["code"];
export type VolumeContent = z.infer<typeof volumeContentSchema>;
export type Module = z.infer<typeof moduleSchema>;
export type Page = z.infer<typeof pageSchema>;
export type Video = z.infer<typeof videoSchema>;
export type AudioExercise = z.infer<typeof audioExerciseSchema>;
export type Word = z.infer<typeof wordSchema>;
export type Article = Word["article"];
export type DefiniteArticle = (typeof DEFINITE_ARTICLES)[number];
export type ChoiceQuestion = z.infer<typeof choiceQuestionSchema>;
export type BuildQuestion = z.infer<typeof buildQuestionSchema>;
export type QuizQuestion = ChoiceQuestion | BuildQuestion;
