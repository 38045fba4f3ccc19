import type { Track } from "@/src/components/page/pageTracks";
import type { Page } from "@/src/data/contentSchemas";

export type PlayerProps = { page: Page; track: Track; onFailure(): void };
