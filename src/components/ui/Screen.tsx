import type { ReactNode } from "react";
import { type Edge, SafeAreaView } from "react-native-safe-area-context";

import { PaletteContext } from "@/src/hooks/usePalette";
import { brandPalette, colors, type Palette } from "@/src/theme/colors";

import { screenStyles } from "./screenStyles";

/** For a screen above the tab bar, which applies the bottom inset itself. */
export const TAB_SCREEN_EDGES: Edge[] = ["top", "left", "right"];

type Props = { palette?: Palette; backgroundColor?: string; edges?: Edge[]; children: ReactNode };

export function Screen({
  palette = brandPalette,
  backgroundColor = colors.background,
  edges,
  children,
}: Props): ReactNode {
  return (
    <PaletteContext value={palette}>
      <SafeAreaView edges={edges} style={[screenStyles.fill, { backgroundColor }]}>
        {children}
      </SafeAreaView>
    </PaletteContext>
  );
}
