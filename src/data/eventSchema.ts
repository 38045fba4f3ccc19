import { z } from "zod";

export const analyticsEventSchema = z.strictObject({
  installId: z.uuid(),
  event: z.enum([
    "app_opened",
    "page_scanned",
    "page_entered",
    "video_played",
    "audio_played",
    "game_finished",
    "quiz_finished",
    "volume_downloaded",
  ]),
});

export type AnalyticsEvent = z.infer<typeof analyticsEventSchema>;
