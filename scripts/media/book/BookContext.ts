import { createContext } from "react";

import type { Speaker } from "@/scripts/sources/sourceSchemas";

type BookLookups = {
  speakersById: Record<string, Speaker>;
  trackNumberById: Map<string, number>;
};

/** Resolves the ids in the blocks of one module. */
export const BookContext = createContext<BookLookups>({
  speakersById: {},
  trackNumberById: new Map(),
});
