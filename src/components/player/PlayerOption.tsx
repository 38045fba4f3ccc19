import type { ReactNode } from "react";

import { PillButton, type PillButtonProps } from "@/src/components/ui/PillButton";
import { usePalette } from "@/src/hooks/usePalette";
import { colors } from "@/src/theme/colors";

type Props = PillButtonProps & { isOn?: boolean };

/** A button, or a switch if `isOn` is given. */
export function PlayerOption({ isOn, ...props }: Props): ReactNode {
  const { dark } = usePalette();
  return (
    <PillButton
      role={isOn === undefined ? "button" : "switch"}
      aria-checked={isOn}
      color={isOn ? dark : colors.onDark}
      backgroundColor={isOn ? colors.surface : dark}
      {...props}
    />
  );
}
