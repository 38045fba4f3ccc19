import { useLocales } from "expo-localization";
import { useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";

import { useSetting } from "@/src/hooks/useSettings";
import { selectSystemLanguage } from "@/src/i18n/createI18n";

/** Keeps i18next on the language of the settings, or of the device if the settings follow it. */
export function useInterfaceLanguage(): void {
  const { i18n } = useTranslation();
  const languageSetting = useSetting("language");
  const systemLanguage = selectSystemLanguage(useLocales());
  const language = languageSetting === "system" ? systemLanguage : languageSetting;

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);
}
