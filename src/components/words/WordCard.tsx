import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText, Caption, SectionLabel } from "@/src/components/ui/AppText";
import { SecondaryButton } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { Picture } from "@/src/components/ui/Picture";
import { screenStyles } from "@/src/components/ui/screenStyles";
import { SpeakerButton } from "@/src/components/ui/SpeakerButton";
import type { Word } from "@/src/data/contentSchemas";
import { formatPlural, getTranslation } from "@/src/domain/words";
import { useAutoplayClip } from "@/src/hooks/useClip";
import { articlePalettes } from "@/src/theme/colors";
import { radii, spacing } from "@/src/theme/metrics";

import { WordText } from "./WordText";

export function WordCard({ word }: { word: Word }): ReactNode {
  const { t } = useTranslation();
  const [isTranslationVisible, setIsTranslationVisible] = useState(false);
  const { status: clipStatus } = useAutoplayClip(word.audioUrl);
  const translation = getTranslation(word);
  const plural = formatPlural(word);

  return (
    <>
      <Card style={styles.card}>
        <View
          style={[styles.pictureArea, { backgroundColor: articlePalettes[word.article].light }]}
        >
          <Picture url={word.imageUrl} style={screenStyles.fill} />
        </View>
        <View>
          <WordText word={word} role="heading" variant="word" isCentered />
          {word.isPluralOnly && (
            <Caption variant="sentence" isCentered>
              {t("words.pluralOnly")}
            </Caption>
          )}
          {plural !== undefined && (
            <Caption variant="sentence" isCentered isGerman>
              {t("words.plural", { plural })}
            </Caption>
          )}
          {clipStatus === "failed" && (
            <AppText variant="captionBold" isCentered>
              {t("common.soundFailed")}
            </AppText>
          )}
        </View>
        <View style={styles.actions}>
          <SpeakerButton url={word.audioUrl} size={52} />
          {translation !== undefined && (
            <SecondaryButton
              icon="translation"
              label={isTranslationVisible ? translation : t("words.translation")}
              style={styles.translation}
              onPress={() => setIsTranslationVisible(!isTranslationVisible)}
            />
          )}
        </View>
      </Card>
      {word.example !== undefined && (
        <Card style={styles.example}>
          <SectionLabel>{t("words.example")}</SectionLabel>
          <AppText variant="sentence" isGerman>
            {word.example}
          </AppText>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.gap, padding: spacing.gap, paddingBottom: spacing.card },
  pictureArea: { flexGrow: 1, minHeight: 130, padding: spacing.screen, borderRadius: radii.button },
  actions: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.gap,
  },
  translation: { flexShrink: 1, minWidth: 170 },
  example: { gap: spacing.tiny, padding: spacing.card },
});
