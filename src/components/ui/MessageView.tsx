import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/src/theme/colors";
import { spacing } from "@/src/theme/metrics";

import { AppText } from "./AppText";
import type { MascotName } from "./Artwork";
import { FittedText } from "./FittedText";
import type { IconName } from "./Icon";
import { Mascot } from "./Mascot";
import { ScreenFooter } from "./ScreenFooter";
import { ScrollContent } from "./ScrollContent";

export type MessageContent = { mascot?: MascotName; badge?: IconName; title: string; body: string };

type Props = MessageContent & {
  /** The buttons that say what to do next. */
  children: ReactNode;
};

/** Fills a screen that is empty, offline or in error. */
export function MessageView({ mascot = "readingMascot", badge, ...props }: Props): ReactNode {
  return (
    <>
      <ScrollContent>
        <View style={styles.message}>
          <Mascot name={mascot} badge={badge} />
          <View style={styles.texts}>
            <FittedText role="heading" variant="heading" isCentered>
              {props.title}
            </FittedText>
            <AppText color={colors.textSecondary} isCentered>
              {props.body}
            </AppText>
          </View>
        </View>
      </ScrollContent>
      <ScreenFooter>{props.children}</ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, justifyContent: "center", gap: spacing.screen },
  texts: { gap: spacing.small, paddingHorizontal: spacing.small },
});
