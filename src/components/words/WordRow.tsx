import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText, GERMAN_LANGUAGE_TAG } from "@/src/components/ui/AppText";
import { Card } from "@/src/components/ui/Card";
import { FittedText } from "@/src/components/ui/FittedText";
import { FlatPressable } from "@/src/components/ui/FlatPressable";
import { Icon } from "@/src/components/ui/Icon";
import { IconButton } from "@/src/components/ui/IconButton";
import { screenStyles } from "@/src/components/ui/screenStyles";
import { Thumbnail } from "@/src/components/ui/Thumbnail";
import type { Word } from "@/src/data/contentSchemas";
import { formatPlural, formatWord } from "@/src/domain/words";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useClip } from "@/src/hooks/useClip";
import { useLayout } from "@/src/hooks/useLayout";
import { usePalette } from "@/src/hooks/usePalette";
import { articlePalettes, colors } from "@/src/theme/colors";
import { spacing } from "@/src/theme/metrics";
import { joinLabels } from "@/src/utils/text";

import { FavouriteButton } from "./FavouriteButton";
import { WordText } from "./WordText";

type Props = { word: Word; pictureSize?: number; onOpenCard?(): void };

/** Plays the word on a tap. */
export function WordRow({ word, pictureSize = 76, onOpenCard }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isCompact, hasLargeText } = useLayout();
  const { status, playClip } = useClip(word.audioUrl);
  const isActive = status === "loading" || status === "playing";
  const hasFailed = status === "failed";
  const plural = word.isPluralOnly ? t("words.pluralOnly") : formatPlural(word);
  useAnnouncement(hasFailed ? t("common.soundFailed") : undefined);

  return (
    <Card style={[styles.card, isActive && { borderColor: palette.main }]}>
      <FlatPressable
        label={joinLabels([formatWord(word), plural])}
        accessibilityLanguage={GERMAN_LANGUAGE_TAG}
        style={styles.word}
        onPress={playClip}
      >
        <Thumbnail
          source={{ url: word.imageUrl }}
          size={isCompact || hasLargeText ? 48 : pictureSize}
          backgroundColor={articlePalettes[word.article].light}
        />
        <View style={screenStyles.fill}>
          <WordText word={word} variant="rowTitle" />
          <View style={styles.detail}>
            <Icon
              name={hasFailed ? "speakerOff" : "speaker"}
              size={12}
              color={isActive ? palette.dark : colors.iconSecondary}
            />
            <View style={screenStyles.fill}>
              <FittedText
                variant="caption"
                color={colors.textSecondary}
                isGerman={Boolean(word.plural)}
              >
                {plural ?? t("common.listen")}
              </FittedText>
            </View>
          </View>
          {hasFailed && <AppText variant="smallBold">{t("common.soundFailed")}</AppText>}
        </View>
      </FlatPressable>
      <FavouriteButton word={word} />
      {onOpenCard && (
        <IconButton
          icon="next"
          iconSize={16}
          label={t("words.openCard", { word: formatWord(word) })}
          color={colors.iconSecondary}
          onPress={onOpenCard}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", borderWidth: 2, borderColor: colors.surface },
  word: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    paddingLeft: 10,
    paddingVertical: 10,
  },
  detail: { flexDirection: "row", alignItems: "center", gap: 6 },
});
