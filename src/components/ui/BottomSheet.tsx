import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { colors } from "@/src/theme/colors";
import { maxWidths, radii, spacing } from "@/src/theme/metrics";

import { AppText } from "./AppText";
import { EntranceAnimation } from "./EntranceAnimation";
import { IconButton } from "./IconButton";
import { LightStatusBar } from "./LightStatusBar";
import { screenStyles } from "./screenStyles";

const DISMISS_DISTANCE = 80;

type Props = { title: string; children: ReactNode };

/** The content of a route that is presented as a transparent modal. */
export function BottomSheet({ title, children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  function closeSheet(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  const dragGesture = Gesture.Pan()
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }, isReleased) => {
      if (isReleased && translationY > DISMISS_DISTANCE) scheduleOnRN(closeSheet);
      else dragOffset.set(withTiming(0));
    });

  return (
    <View style={[styles.backdrop, { paddingTop: insets.top }]} onAccessibilityEscape={closeSheet}>
      <LightStatusBar />
      <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={closeSheet} />
      <EntranceAnimation from={{ y: 400, opacity: 1 }} style={styles.container}>
        <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom }, dragStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.header}>
                <AppText role="heading" variant="heading" style={screenStyles.fill}>
                  {title}
                </AppText>
                <IconButton
                  icon="close"
                  label={t("common.close")}
                  color={colors.textSecondary}
                  onPress={closeSheet}
                />
              </View>
            </View>
          </GestureDetector>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </Animated.View>
      </EntranceAnimation>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.scrim },
  container: { flexShrink: 1, width: "100%", maxWidth: maxWidths.narrow, alignSelf: "center" },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 5,
    marginTop: 10,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.screen,
    paddingRight: spacing.small,
  },
  content: { gap: 10, paddingHorizontal: spacing.screen, paddingBottom: spacing.card },
});
