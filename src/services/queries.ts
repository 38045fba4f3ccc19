import { queryOptions } from "@tanstack/react-query";

import { loadCachedCatalog } from "@/src/data/catalogUpdate";
import { computeProgress } from "@/src/domain/progress";
import { readFavourites } from "@/src/storage/favouriteStorage";
import { readResults } from "@/src/storage/progressStorage";
import { loadSettings } from "@/src/storage/settingsStorage";

export const settingsQuery = queryOptions({ queryKey: ["settings"], queryFn: loadSettings });

export const catalogQuery = queryOptions({ queryKey: ["catalog"], queryFn: loadCachedCatalog });

export const favouritesQuery = queryOptions({ queryKey: ["favourites"], queryFn: readFavourites });

export const progressQuery = queryOptions({
  queryKey: ["progress"],
  queryFn: async () => computeProgress(await readResults()),
});
