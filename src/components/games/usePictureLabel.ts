import { useTranslation } from "react-i18next";

import type { Word } from "@/src/data/contentSchemas";
import { getTranslation } from "@/src/domain/words";

/** A picture is named by its translation, because the German word would be the answer. */
export function usePictureLabel(): (word: Word) => string {
  const { t } = useTranslation();
  return (word) => t("games.picture", { translation: getTranslation(word) ?? "?" });
}
