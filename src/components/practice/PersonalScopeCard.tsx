import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useRootNavigation } from "@/src/components/navigation/useRootNavigation";
import { Card } from "@/src/components/ui/Card";
import { IconButton } from "@/src/components/ui/IconButton";
import { PressableRow } from "@/src/components/ui/ListRow";
import { PillButton } from "@/src/components/ui/PillButton";
import { screenStyles } from "@/src/components/ui/screenStyles";
import { Thumbnail } from "@/src/components/ui/Thumbnail";
import type { Scope } from "@/src/domain/scope";
import { useLayout } from "@/src/hooks/useLayout";
import { useScopeContent } from "@/src/hooks/useScopeContent";
import { colors } from "@/src/theme/colors";
import { spacing } from "@/src/theme/metrics";

import { useScopeDescription } from "./useScopeDescription";

/** Leads to the word list and to the games of a personal scope. Hidden while it has no word. */
export function PersonalScopeCard({ scope }: { scope: Scope }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { isCompact, hasLargeText } = useLayout();
  const { title, picture } = useScopeDescription(scope);
  const wordCount = useScopeContent(scope).scopeWords.length;
  const buttonProps = {
    icon: "play" as const,
    label: t("practice.practiceScope", { title }),
    backgroundColor: colors.success,
    onPress: () => navigation.navigate("GameGrid", { scope }),
  };

  if (wordCount === 0) return null;
  return (
    <Card style={styles.card}>
      <View style={screenStyles.fill}>
        <PressableRow
          title={title}
          titleVariant="bodyBold"
          subtitle={t("common.wordsCount", { count: wordCount })}
          leading={<Thumbnail source={picture} backgroundColor={colors.successLight} />}
          trailing={null}
          onPress={() => navigation.navigate("Words", { scope })}
        />
      </View>
      {isCompact || hasLargeText ? (
        <IconButton {...buttonProps} />
      ) : (
        <PillButton text={t("tabs.practice")} {...buttonProps} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingRight: spacing.gap },
});
