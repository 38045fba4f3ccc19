import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, spacing } from "@/src/theme/metrics";

import { FittedText } from "./FittedText";
import { IconButton } from "./IconButton";
import { screenStyles } from "./screenStyles";

type Props = {
  title?: string;
  isTitleGerman?: boolean;
  color?: string;
  /** The controls at the trailing edge. */
  children?: ReactNode;
};

/** The header of a pushed screen, with its Back button. */
export function ScreenHeader({ title, isTitleGerman, color, children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, styles.pushedHeader]}>
      <IconButton
        icon="back"
        iconSize={22}
        label={t("common.back")}
        color={color}
        onPress={() => navigation.goBack()}
      />
      <View style={screenStyles.fill}>
        {title !== undefined && (
          <FittedText role="heading" variant="rowTitle" color={color} isGerman={isTitleGerman}>
            {title}
          </FittedText>
        )}
      </View>
      {children}
    </View>
  );
}

/** The large title of a tab's first screen. */
export function TabHeader({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <View style={styles.header}>
      <View style={screenStyles.fill}>
        <FittedText role="heading" variant="title">
          {title}
        </FittedText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.small,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: spacing.small,
  },
  pushedHeader: {
    paddingLeft: spacing.small,
    paddingRight: spacing.gap,
    marginBottom: spacing.tiny,
  },
});
