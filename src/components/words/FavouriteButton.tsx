import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/src/components/ui/IconButton";
import type { Word } from "@/src/data/contentSchemas";
import { formatWord } from "@/src/domain/words";
import { useIsFavourite, useToggleFavourite } from "@/src/hooks/useFavourites";
import { colors } from "@/src/theme/colors";

export function FavouriteButton({ word }: { word: Word }): ReactNode {
  const { t } = useTranslation();
  const isFavourite = useIsFavourite(word.id);
  const toggleFavourite = useToggleFavourite();

  function handlePress(): void {
    void selectionAsync();
    toggleFavourite(word.id);
  }

  return (
    <IconButton
      role="checkbox"
      aria-checked={isFavourite}
      label={t("words.favourite", { word: formatWord(word) })}
      icon="star"
      iconSize={22}
      isOutlined={!isFavourite}
      color={isFavourite ? colors.successDark : colors.iconSecondary}
      onPress={handlePress}
    />
  );
}
