import type { ReactNode } from "react";

import { usePalette } from "@/src/hooks/usePalette";

import { IconBadge } from "./IconBadge";
import { PressableRow } from "./ListRow";

type Props = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isTitleGerman?: boolean;
  isSelected: boolean;
  onPress(): void;
};

export function RadioRow({ isSelected, ...rowProps }: Props): ReactNode {
  const palette = usePalette();
  return (
    <PressableRow
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <IconBadge icon="check" size={28} backgroundColor={palette.dark} />}
      {...rowProps}
    />
  );
}
