import { useMutation, useQueryClient, useSuspenseQuery } from "@tanstack/react-query";

import { findRecords } from "@/src/data/catalog";
import type { Word } from "@/src/data/contentSchemas";
import { favouritesQuery } from "@/src/services/queries";
import { toggleFavourite } from "@/src/storage/favouriteStorage";
import { createId } from "@/src/utils/createId";

import { useCatalog } from "./useCatalog";

/** A favourite whose word an update removed stays stored, but is not returned. */
export function useFavouriteWords(): Word[] {
  const catalog = useCatalog();
  const { data: favourites } = useSuspenseQuery(favouritesQuery);
  const wordIds = favourites.map(({ wordId }) => wordId);
  return findRecords(catalog.wordsById, wordIds);
}

export function useModuleFavourites(moduleId: string): Word[] {
  return useFavouriteWords().filter((word) => word.moduleId === moduleId);
}

export function useIsFavourite(wordId: string): boolean {
  return useSuspenseQuery({
    ...favouritesQuery,
    select: (favourites) => favourites.some((favourite) => favourite.wordId === wordId),
  }).data;
}

export function useToggleFavourite(): (wordId: string) => void {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (wordId: string) =>
      toggleFavourite({ id: createId(), wordId, createdAt: new Date().toISOString() }),
    onSuccess: (favourites) => queryClient.setQueryData(favouritesQuery.queryKey, favourites),
  }).mutate;
}
