import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { RootScreenProps } from "@/src/components/navigation/routes";
import { BottomSheet } from "@/src/components/ui/BottomSheet";
import { Card, CardDivider } from "@/src/components/ui/Card";
import { RadioRow } from "@/src/components/ui/RadioRow";
import { Thumbnail } from "@/src/components/ui/Thumbnail";
import { useCatalog } from "@/src/hooks/useCatalog";
import { useSetting, useUpdateSettings } from "@/src/hooks/useSettings";
import { colors, volumePalettes } from "@/src/theme/colors";

export function ScanVolumeSheet({ navigation }: RootScreenProps<"ScanVolume">): ReactNode {
  const { t } = useTranslation();
  const { volumes } = useCatalog();
  const selectedVolumeId = useSetting("lastVolumeId");
  const updateSettings = useUpdateSettings();

  function handleSelect(lastVolumeId: string | null): void {
    updateSettings({ lastVolumeId });
    navigation.popTo("Tabs");
  }

  return (
    <BottomSheet title={t("scan.volumeSheetTitle")}>
      <Card role="radiogroup" aria-label={t("common.volume")}>
        <RadioRow
          title={t("scan.auto")}
          subtitle={t("scan.searchAllBooks")}
          leading={<Thumbnail source={{ artwork: "books" }} backgroundColor={colors.background} />}
          isSelected={selectedVolumeId === null}
          onPress={() => handleSelect(null)}
        />
        {volumes.map(({ id, code, title, imageUrl }) => (
          <Fragment key={id}>
            <CardDivider />
            <RadioRow
              title={title}
              isTitleGerman
              subtitle={code}
              leading={
                <Thumbnail
                  source={{ url: imageUrl }}
                  backgroundColor={volumePalettes[code].light}
                />
              }
              isSelected={selectedVolumeId === id}
              onPress={() => handleSelect(id)}
            />
          </Fragment>
        ))}
      </Card>
    </BottomSheet>
  );
}
