import { createRecordList } from "./recordList";
import { type Favourite, favouriteSchema } from "./recordSchemas";
import { storageKeys } from "./storageKeys";

const favouriteList = createRecordList(storageKeys.favourites, favouriteSchema);

export async function readFavourites(): Promise<Favourite[]> {
  return (await favouriteList.readRecords()).value;
}

/** Adds `favourite`, or removes the stored favourite with the same `wordId`. */
export function toggleFavourite(favourite: Favourite): Promise<Favourite[]> {
  return favouriteList.updateRecords((favourites) => {
    const otherFavourites = favourites.filter(({ wordId }) => wordId !== favourite.wordId);
    if (otherFavourites.length < favourites.length) return otherFavourites;
    return [...favourites, favourite];
  });
}
