import { createContext, use } from "react";

import { findRecord } from "@/src/data/catalog";
import { brandPalette, type Palette, volumePalettes } from "@/src/theme/colors";

import { useCatalog } from "./useCatalog";

export const PaletteContext = createContext(brandPalette);

/** Returns the palette of the enclosing screen. */
export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Returns the brand's palette if there is no `volumeId`. */
export function useVolumePalette(volumeId: string | undefined): Palette {
  const volume = findRecord(useCatalog().volumesById, volumeId);
  return volume ? volumePalettes[volume.code] : brandPalette;
}
