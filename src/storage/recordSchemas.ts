import { z } from "zod";

export const GAMES = [
  "findPicture",
  "findWord",
  "listen",
  "memory",
  "letters",
  "articles",
] as const;
export const QUIZ_MODES = ["normal", "hard"] as const;
export const LANGUAGE_SETTINGS = ["system", "en", "de"] as const;

export const favouriteSchema = z.object({
  id: z.string(),
  wordId: z.string(),
  createdAt: z.iso.datetime(),
});

const resultSchema = z
  .object({
    id: z.string(),
    correct: z.int().nonnegative(),
    total: z.int().positive(),
    playedAt: z.iso.datetime(),
  })
  .refine(({ correct, total }) => correct <= total);

export const gameResultSchema = resultSchema.safeExtend({
  game: z.enum(GAMES),
  scopeType: z.enum(["module", "review", "favourites", "page", "difficultWords"]),
  scopeId: z.string(),
  /** The answered words. A skipped word is not among them. */
  wordIds: z.array(z.string()),
  missedWordIds: z.array(z.string()),
  /** True for a retry of mistakes and for a game with a skipped round. */
  isPartial: z.boolean(),
});

export const quizResultSchema = resultSchema.safeExtend({
  moduleId: z.string(),
  mode: z.enum(QUIZ_MODES),
});

export const downloadRequestSchema = z.object({
  type: z.enum(["volume", "video", "audioExercise"]),
  id: z.string(),
});

/** An invalid field falls back alone. `analyticsOn` falls back to false: it may have been off. */
export const storedSettingsSchema = z.object({
  wifiOnly: z.boolean().catch(true),
  analyticsOn: z.boolean().catch(false),
  lastVolumeId: z.string().nullable().catch(null),
  lastPageId: z.string().nullable().catch(null),
  language: z.enum(LANGUAGE_SETTINGS).catch("system"),
  installId: z.uuid().nullable().catch(null),
});

export type Favourite = z.infer<typeof favouriteSchema>;
export type GameResult = z.infer<typeof gameResultSchema>;
export type Game = GameResult["game"];
export type QuizResult = z.infer<typeof quizResultSchema>;
export type QuizMode = QuizResult["mode"];
export type Result = GameResult | QuizResult;
export type DownloadRequest = z.infer<typeof downloadRequestSchema>;
export type Settings = z.infer<typeof storedSettingsSchema> & { installId: string };

export function isGameResult(result: Result): result is GameResult {
  return "game" in result;
}
