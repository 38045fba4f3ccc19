import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { RootScreenProps } from "@/src/components/navigation/routes";
import { BottomSheet } from "@/src/components/ui/BottomSheet";
import { Card, CardDivider } from "@/src/components/ui/Card";
import { RadioRow } from "@/src/components/ui/RadioRow";
import { useSetting, useUpdateSettings } from "@/src/hooks/useSettings";
import { LANGUAGE_SETTINGS, type Settings } from "@/src/storage/recordSchemas";

export function LanguageSheet({ navigation }: RootScreenProps<"Language">): ReactNode {
  const { t } = useTranslation();
  const selectedLanguage = useSetting("language");
  const updateSettings = useUpdateSettings();

  function handleSelect(language: Settings["language"]): void {
    updateSettings({ language });
    navigation.popTo("Settings");
  }

  return (
    <BottomSheet title={t("settings.language")}>
      <Card role="radiogroup" aria-label={t("settings.language")}>
        {LANGUAGE_SETTINGS.map((language, index) => (
          <Fragment key={language}>
            {index > 0 && <CardDivider />}
            <RadioRow
              title={t(`settings.languages.${language}`)}
              isTitleGerman={language === "de"}
              isSelected={language === selectedLanguage}
              onPress={() => handleSelect(language)}
            />
          </Fragment>
        ))}
      </Card>
    </BottomSheet>
  );
}
