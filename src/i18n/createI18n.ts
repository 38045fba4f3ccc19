import { getLocales, type Locale } from "expo-localization";
import { createInstance, type i18n as I18n } from "i18next";

import de from "./de.json";
import en from "./en.json";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const DEFAULT_LANGUAGE = "en";

/** The type makes a text that is missing in German a compile error. */
const RESOURCES: Record<string, { translation: typeof en }> = {
  en: { translation: en },
  de: { translation: de },
};

/** Returns the first of the device's preferred `locales` that the interface supports. */
export function selectSystemLanguage(locales: Locale[]): string {
  const languages = locales.map(({ languageCode }) => languageCode ?? "");
  return languages.find((language) => language in RESOURCES) ?? DEFAULT_LANGUAGE;
}

export function createI18n(): I18n {
  const i18n = createInstance();
  // Hermes lacks Intl.PluralRules. i18next then uses "one" for 1 only, which suits both languages.
  void i18n.init({
    resources: RESOURCES,
    lng: selectSystemLanguage(getLocales()),
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    showSupportNotice: false,
    // React Native renders text, never markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
