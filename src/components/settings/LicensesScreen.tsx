import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import licenses from "@/assets/licenses.json";
import { Caption } from "@/src/components/ui/AppText";
import { ExpandableCard } from "@/src/components/ui/ExpandableCard";
import { Screen } from "@/src/components/ui/Screen";
import { ScreenHeader } from "@/src/components/ui/ScreenHeader";
import { screenStyles } from "@/src/components/ui/screenStyles";
import { spacing } from "@/src/theme/metrics";

export function LicensesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t("about.licenses")} />
      <FlatList
        data={licenses}
        keyExtractor={({ name }) => name}
        contentContainerStyle={screenStyles.content}
        renderItem={({ item: { name, license, text } }) => (
          <ExpandableCard title={name} titleVariant="bodyBold" subtitle={license}>
            <Caption variant="small" style={styles.text}>
              {text}
            </Caption>
          </ExpandableCard>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { padding: spacing.card, paddingTop: 0 } });
