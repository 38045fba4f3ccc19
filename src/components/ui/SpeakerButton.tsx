import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useClip } from "@/src/hooks/useClip";
import { useLayout } from "@/src/hooks/useLayout";
import { usePalette } from "@/src/hooks/usePalette";
import { joinLabels } from "@/src/utils/text";

import { Icon } from "./Icon";
import { getFilledColors, RaisedPressable } from "./RaisedPressable";

type Props = { url: string; size?: number };

export function SpeakerButton({ url, size = 54 }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const sideLength = size * useLayout().scale;
  const { status, playClip } = useClip(url);
  const hasFailed = status === "failed";
  return (
    <RaisedPressable
      label={joinLabels([t("common.listen"), hasFailed && t("common.soundFailed")])}
      raisedColors={getFilledColors(palette)}
      style={{ width: sideLength, minHeight: sideLength, borderRadius: sideLength * 0.3 }}
      onPress={playClip}
    >
      <Icon
        name={hasFailed ? "speakerOff" : "speaker"}
        size={size * (status === "playing" ? 0.46 : 0.38)}
        color={palette.onMain}
      />
    </RaisedPressable>
  );
}
