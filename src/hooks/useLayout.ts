import { createContext, use } from "react";
import { useWindowDimensions } from "react-native";

import { isTabletSize } from "@/src/theme/metrics";

const MAX_COMPACT_HEIGHT = 700;
const MIN_FULL_SCALE_WIDTH = 360;
const NARROW_PHONE_SCALE = 0.9;
const MIN_LARGE_FONT_SCALE = 1.3;

/** The factor by which type and pictures grow on a tablet. */
export const TabletScaleContext = createContext(1.2);

type Layout = {
  isTablet: boolean;
  /** A tablet in landscape, where screens use two columns. */
  isWide: boolean;
  /** A small phone, where pictures and gaps shrink. */
  isCompact: boolean;
  /** The system text size is so large that rows of text must stack. */
  hasLargeText: boolean;
  scale: number;
};

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const tabletScale = use(TabletScaleContext);
  const isTablet = isTabletSize({ width, height });
  const phoneScale = width < MIN_FULL_SCALE_WIDTH ? NARROW_PHONE_SCALE : 1;
  return {
    isTablet,
    isWide: isTablet && width > height,
    isCompact: !isTablet && height <= MAX_COMPACT_HEIGHT,
    hasLargeText: fontScale >= MIN_LARGE_FONT_SCALE,
    scale: isTablet ? tabletScale : phoneScale,
  };
}
