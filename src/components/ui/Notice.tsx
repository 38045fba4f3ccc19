import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { colors } from "@/src/theme/colors";
import { radii, spacing } from "@/src/theme/metrics";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

type Props = { icon?: IconName; message: string; children?: ReactNode };

/** A dark card for a hint or an error. `children` are its actions. */
export function Notice({ icon = "alert", message, children }: Props): ReactNode {
  useAnnouncement(message);
  return (
    <View style={styles.notice}>
      <View style={styles.message}>
        <Icon name={icon} size={20} color={colors.onDark} />
        <AppText role="alert" variant="captionBold" color={colors.onDark} style={styles.text}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.gap,
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
  message: {
    flexGrow: 1,
    flexBasis: 180,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
  },
  text: { flex: 1 },
});
