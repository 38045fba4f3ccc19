import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { maxWidths } from "@/src/theme/metrics";

import { screenStyles } from "./screenStyles";

type Props = { maxWidth?: number; children: ReactNode };

export function ScrollContent({ maxWidth = maxWidths.content, children }: Props): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[screenStyles.content, { maxWidth }]}
    >
      {children}
    </ScrollView>
  );
}
