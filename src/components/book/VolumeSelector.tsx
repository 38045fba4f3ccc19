import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "@/src/components/ui/SegmentedControl";
import { useCatalog } from "@/src/hooks/useCatalog";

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
