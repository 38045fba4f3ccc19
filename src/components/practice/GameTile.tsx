import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText, Caption } from "@/src/components/ui/AppText";
import { FittedText } from "@/src/components/ui/FittedText";
import { NEUTRAL_COLORS, RaisedPressable } from "@/src/components/ui/RaisedPressable";
import { Stars } from "@/src/components/ui/Stars";
import { Thumbnail } from "@/src/components/ui/Thumbnail";
import { DEFINITE_ARTICLES } from "@/src/data/contentSchemas";
import { useLayout } from "@/src/hooks/useLayout";
import { usePalette } from "@/src/hooks/usePalette";
import type { Game } from "@/src/storage/recordSchemas";
import { articlePalettes, colors } from "@/src/theme/colors";
import { radii, spacing } from "@/src/theme/metrics";
import { joinLabels } from "@/src/utils/text";

const DISABLED_COLORS = { ...NEUTRAL_COLORS, face: colors.background };

type Props = {
  game: Game;
  starCount: number;
  /** Why the game cannot be played. */
  disabledReason?: string;
  onPress(): void;
};

function ArticlesPicture({ size }: { size: number }): ReactNode {
  const { light } = usePalette();
  const diameter = size * useLayout().scale;
  return (
    <View
      style={[styles.articles, { minWidth: diameter, minHeight: diameter, backgroundColor: light }]}
    >
      {DEFINITE_ARTICLES.map((article) => (
        <AppText
          key={article}
          variant="captionBold"
          sizeFactor={size / 76}
          color={articlePalettes[article].dark}
          allowFontScaling={false}
          isGerman
        >
          {article}
        </AppText>
      ))}
    </View>
  );
}

export function GameTile({ game, starCount, disabledReason, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { isCompact, isTablet } = useLayout();
  const phonePictureSize = isCompact ? 56 : 80;
  const pictureSize = isTablet ? 110 : phonePictureSize;
  const isDisabled = disabledReason !== undefined;
  const name = t(`games.names.${game}`);
  return (
    <RaisedPressable
      label={joinLabels([name, disabledReason ?? t("common.starsCount", { count: starCount })])}
      disabled={isDisabled}
      raisedColors={isDisabled ? DISABLED_COLORS : NEUTRAL_COLORS}
      style={styles.tile}
      onPress={onPress}
    >
      <View style={isDisabled && styles.disabledPicture}>
        {game === "articles" ? (
          <ArticlesPicture size={pictureSize} />
        ) : (
          <Thumbnail source={{ artwork: game }} size={pictureSize} isRound />
        )}
      </View>
      <FittedText
        variant={isCompact ? "captionBold" : "bodyBold"}
        color={isDisabled ? colors.textSecondary : colors.text}
        isCentered
      >
        {name}
      </FittedText>
      {isDisabled ? (
        <Caption variant="small" isCentered>
          {disabledReason}
        </Caption>
      ) : (
        <Stars starCount={starCount} />
      )}
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    borderRadius: radii.tile,
    gap: spacing.tiny,
    paddingHorizontal: spacing.tiny,
    paddingVertical: spacing.small,
  },
  disabledPicture: { opacity: 0.45 },
  articles: { alignItems: "center", justifyContent: "center", borderRadius: radii.round },
});
