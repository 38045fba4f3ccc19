import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DownloadRow } from "@/src/components/downloads/DownloadRow";
import type { RootScreenProps } from "@/src/components/navigation/routes";
import { SectionLabel } from "@/src/components/ui/AppText";
import { Card, CardDivider } from "@/src/components/ui/Card";
import { PressableRow } from "@/src/components/ui/ListRow";
import { Screen } from "@/src/components/ui/Screen";
import { ScreenHeader } from "@/src/components/ui/ScreenHeader";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { Thumbnail } from "@/src/components/ui/Thumbnail";
import { useCatalog } from "@/src/hooks/useCatalog";
import { PaletteContext } from "@/src/hooks/usePalette";
import { useSetting } from "@/src/hooks/useSettings";
import { volumePalettes } from "@/src/theme/colors";
import { joinDetails } from "@/src/utils/text";

import { ContentVersionButton } from "./ContentVersionButton";
import { DeleteMediaRow } from "./DeleteMediaRow";
import { SwitchRow } from "./SwitchRow";

export function SettingsScreen({ navigation }: RootScreenProps<"Settings">): ReactNode {
  const { t } = useTranslation();
  const { volumes } = useCatalog();
  const language = useSetting("language");

  return (
    <Screen>
      <ScreenHeader title={t("settings.title")} />
      <ScrollContent>
        <SectionLabel>{t("settings.offline")}</SectionLabel>
        <Card>
          {volumes.map(({ id, code, title, imageUrl }, index) => (
            <PaletteContext key={id} value={volumePalettes[code]}>
              {index > 0 && <CardDivider />}
              <DownloadRow
                request={{ type: "volume", id }}
                name={code}
                title={joinDetails([code, title])}
                isTitleGerman
                leading={<Thumbnail source={{ url: imageUrl }} size={48} />}
              />
            </PaletteContext>
          ))}
        </Card>
        <Card>
          <SwitchRow setting="wifiOnly" title={t("settings.wifiOnly")} />
          <CardDivider />
          <DeleteMediaRow />
        </Card>
        <Card>
          <PressableRow
            title={t("settings.language")}
            titleVariant="bodyBold"
            subtitle={t(`settings.languages.${language}`)}
            onPress={() => navigation.navigate("Language")}
          />
        </Card>
        <SectionLabel>{t("settings.privacy")}</SectionLabel>
        <Card>
          <SwitchRow
            setting="analyticsOn"
            title={t("settings.statistics")}
            subtitle={t("settings.statisticsDetail")}
          />
          <CardDivider />
          <PressableRow
            title={t("about.title")}
            titleVariant="bodyBold"
            onPress={() => navigation.navigate("About")}
          />
        </Card>
        <ContentVersionButton />
      </ScrollContent>
    </Screen>
  );
}
