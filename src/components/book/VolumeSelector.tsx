import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "@/src/components/ui/SegmentedControl";
import { type CatalogVolume, findRecord } from "@/src/data/catalog";
import { useCatalog } from "@/src/hooks/useCatalog";
import { useSetting } from "@/src/hooks/useSettings";

/** Until the user selects a volume, it is the last used one. */
export function useVolumeSelection(): [CatalogVolume, (volumeId: string) => void] {
  const { volumes, volumesById, pagesById } = useCatalog();
  const lastVolumeId = useSetting("lastVolumeId");
  const lastPage = findRecord(pagesById, useSetting("lastPageId"));
  const [selectedVolumeId, setSelectedVolumeId] = useState<string | null>(null);
  const volume = findRecord(volumesById, selectedVolumeId ?? lastVolumeId ?? lastPage?.volumeId);
  return [volume ?? volumes[0], setSelectedVolumeId];
}

type Props = { volumeId: string; onChange(volumeId: string): void };

export function VolumeSelector({ volumeId, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const options = useCatalog().volumes.map(({ id, code }) => ({ value: id, label: code }));
  return (
    <SegmentedControl
      label={t("common.volume")}
      options={options}
      value={volumeId}
      onChange={onChange}
    />
  );
}
