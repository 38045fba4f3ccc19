import { useState } from "react";

import { type CatalogVolume, findRecord } from "@/src/data/catalog";

import { useCatalog } from "./useCatalog";
import { useSetting } from "./useSettings";

/** Until the user selects a volume, it is the last used one. */
export function useVolumeSelection(): [CatalogVolume, (volumeId: string) => void] {
  const { volumes, volumesById, pagesById } = useCatalog();
  const lastVolumeId = useSetting("lastVolumeId");
  const lastPage = findRecord(pagesById, useSetting("lastPageId"));
  const [selectedVolumeId, setSelectedVolumeId] = useState<string | null>(null);
  const volume = findRecord(volumesById, selectedVolumeId ?? lastVolumeId ?? lastPage?.volumeId);
  return [volume ?? volumes[0], setSelectedVolumeId];
}
