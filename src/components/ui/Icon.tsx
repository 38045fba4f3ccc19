import FontAwesome6 from "@expo/vector-icons/FontAwesome6";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useLayout } from "@/src/hooks/useLayout";
import { colors } from "@/src/theme/colors";

const GLYPH_NAMES = {
  alert: "circle-exclamation",
  back: "arrow-left",
  backspace: "delete-left",
  book: "book-open",
  camera: "camera",
  check: "check",
  close: "xmark",
  collapse: "chevron-up",
  delete: "trash-can",
  download: "download",
  enterFullScreen: "expand",
  exclamation: "exclamation",
  exitFullScreen: "compress",
  expand: "chevron-down",
  feather: "feather",
  keyboard: "keyboard",
  light: "lightbulb",
  listening: "headphones",
  lock: "lock",
  next: "chevron-right",
  pause: "pause",
  picture: "image",
  play: "play",
  practice: "puzzle-piece",
  previous: "chevron-left",
  progress: "chart-simple",
  quiz: "circle-question",
  retry: "arrow-rotate-right",
  rewind: "arrow-rotate-left",
  search: "magnifying-glass",
  settings: "gear",
  speaker: "volume-high",
  speakerOff: "volume-xmark",
  star: "star",
  subtitles: "closed-captioning",
  torch: "bolt",
  transcript: "align-left",
  translation: "language",
  trophy: "trophy",
  volume: "book",
  video: "film",
  wifi: "wifi",
  words: "font",
} as const;

export type IconName = keyof typeof GLYPH_NAMES;

export const iconFonts: Record<string, number> = FontAwesome6.font;

type Props = { name: IconName; size?: number; color?: string; isOutlined?: boolean };

export function Icon({ name, size = 18, color = colors.text, isOutlined }: Props): ReactNode {
  const { scale } = useLayout();
  return (
    <View aria-hidden>
      <FontAwesome6
        name={GLYPH_NAMES[name]}
        size={size * scale}
        color={color}
        solid={!isOutlined}
      />
    </View>
  );
}
