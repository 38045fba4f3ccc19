import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { FittedText } from "@/src/components/ui/FittedText";
import { screenStyles } from "@/src/components/ui/screenStyles";
import { Thumbnail } from "@/src/components/ui/Thumbnail";
import type { Scope } from "@/src/domain/scope";
import { spacing } from "@/src/theme/metrics";
import { joinDetails } from "@/src/utils/text";

import { useScopeDescription } from "./useScopeDescription";

type Props = { scope: Scope; detail?: string };

export function ScopeHeading({ scope, detail }: Props): ReactNode {
  const { title, isTitleGerman, volumeCode, moduleLabel, picture, palette } =
    useScopeDescription(scope);
  return (
    <View style={styles.heading}>
      <View style={screenStyles.fill}>
        <AppText variant="label" color={palette.dark}>
          {joinDetails([volumeCode, moduleLabel, detail])}
        </AppText>
        <FittedText role="heading" variant="heading" isGerman={isTitleGerman}>
          {title}
        </FittedText>
      </View>
      <Thumbnail source={picture} size={60} isRound />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
});
