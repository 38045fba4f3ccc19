import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import { FittedText } from "@/src/components/ui/FittedText";
import { FlatPressable } from "@/src/components/ui/FlatPressable";
import { Icon, type IconName } from "@/src/components/ui/Icon";
import { brandPalette, colors } from "@/src/theme/colors";
import { maxWidths, radii, spacing } from "@/src/theme/metrics";

import type { TabParams } from "./routes";

type Tab = { icon: IconName; textKey: Lowercase<keyof TabParams> };

const TABS_BY_ROUTE_NAME: Record<string, Tab> = {
  Scan: { icon: "camera", textKey: "scan" },
  Book: { icon: "book", textKey: "book" },
  Practice: { icon: "practice", textKey: "practice" },
  Progress: { icon: "progress", textKey: "progress" },
} satisfies Record<keyof TabParams, Tab>;

/** iOS has no trait for the tab role, so VoiceOver would not present a tab as a control. */
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

/** Unlike the default tab bar, this one has no fixed height and grows with the text size. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();

  function handlePress(tabIndex: number): void {
    const { key, name } = state.routes[tabIndex];
    // On this event, the stack of the active tab returns to its first screen.
    navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
    if (tabIndex !== state.index) navigation.navigate(name);
  }

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.small) }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, tabIndex) => {
          const { icon, textKey } = TABS_BY_ROUTE_NAME[route.name];
          const label = t(`tabs.${textKey}`);
          const isSelected = tabIndex === state.index;
          const color = isSelected ? brandPalette.dark : colors.textSecondary;
          return (
            <FlatPressable
              key={route.key}
              role={TAB_ROLE}
              label={label}
              aria-selected={isSelected}
              style={styles.tab}
              onPress={() => handlePress(tabIndex)}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon name={icon} size={19} color={color} />
              </View>
              <FittedText variant="smallBold" color={color} isCentered>
                {label}
              </FittedText>
            </FlatPressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderColor: colors.progressTrack, backgroundColor: colors.surface },
  tabs: { flexDirection: "row", width: "100%", maxWidth: maxWidths.content, alignSelf: "center" },
  tab: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    paddingTop: spacing.small,
    paddingHorizontal: spacing.tiny,
  },
  indicator: {
    paddingHorizontal: spacing.screen,
    paddingVertical: 6,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: brandPalette.light },
});
