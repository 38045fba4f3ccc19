import mapValues from "lodash/mapValues";

import { createI18n, selectSystemLanguage } from "@/src/i18n/createI18n";
import de from "@/src/i18n/de.json";
import en from "@/src/i18n/en.json";

function listPlaceholders(resource) {
  if (typeof resource !== "string") return mapValues(resource, listPlaceholders);
  return (resource.match(/{{\w+}}/g) ?? []).sort();
}

test("both languages have the same keys and placeholders", () => {
  expect(listPlaceholders(de)).toEqual(listPlaceholders(en));
});

test.each([
  [["de"], "de"],
  [["tr", "de", "en"], "de"],
  [["tr"], "en"],
])("the device languages %j select %s", (languageCodes, expectedLanguage) => {
  const locales = languageCodes.map((languageCode) => ({ languageCode }));

  expect(selectSystemLanguage(locales)).toBe(expectedLanguage);
});

test.each([
  [0, "0 Wörter"],
  [1, "1 Wort"],
  [2, "2 Wörter"],
])("selects the plural for %d without Intl.PluralRules", (count, expectedText) => {
  expect(createI18n().t("common.wordsCount", { count, lng: "de" })).toBe(expectedText);
});

test("keeps markup in a value as text", () => {
  expect(createI18n().t("words.plural", { plural: "<b> & Co" })).toBe("Plural: <b> & Co");
});
