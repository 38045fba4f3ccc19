import { resolveScopeContent, type ScopeContent } from "@/src/data/scopeContent";
import type { Scope } from "@/src/domain/scope";

import { useCatalog } from "./useCatalog";
import { useFavouriteWords } from "./useFavourites";
import { useProgress } from "./useProgress";

export function useScopeContent(scope: Scope): ScopeContent {
  const catalog = useCatalog();
  const favourites = useFavouriteWords().map(({ id }) => id);
  const difficultWords = useProgress().difficultWordIds;
  return resolveScopeContent(catalog, scope, { favourites, difficultWords });
}
