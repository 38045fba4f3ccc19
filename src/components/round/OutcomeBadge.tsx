import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { IconBadge } from "@/src/components/ui/IconBadge";
import type { Outcome } from "@/src/domain/roundProgress";
import { colors } from "@/src/theme/colors";

const BADGE_PROPS = {
  correct: { icon: "check", color: colors.text, backgroundColor: colors.success },
  wrong: { icon: "close", color: colors.onDark, backgroundColor: colors.text },
  skipped: { icon: "next", color: colors.textSecondary, backgroundColor: colors.border },
} as const;

type Props = { outcome: Outcome; size: number; style?: StyleProp<ViewStyle> };

export function OutcomeBadge({ outcome, ...badgeProps }: Props): ReactNode {
  return <IconBadge {...BADGE_PROPS[outcome]} {...badgeProps} />;
}
