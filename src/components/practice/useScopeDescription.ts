import { useTranslation } from "react-i18next";

import type { ThumbnailSource } from "@/src/components/ui/Thumbnail";
import { findRecord } from "@/src/data/catalog";
import { findBookSection, isPersonalScope } from "@/src/data/scopeContent";
import type { Scope } from "@/src/domain/scope";
import { useCatalog } from "@/src/hooks/useCatalog";
import { useVolumePalette } from "@/src/hooks/usePalette";
import type { Palette } from "@/src/theme/colors";

const PERSONAL_SCOPE_ARTWORK = { favourites: "star", difficultWords: "target" } as const;

type ScopeDescription = {
  title: string;
  isTitleGerman?: boolean;
  volumeCode?: string;
  /** Set for a module, such as "Module 2". */
  moduleLabel?: string;
  picture: ThumbnailSource;
  palette: Palette;
};

export function useScopeDescription(scope: Scope): ScopeDescription {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const section = findBookSection(catalog, scope);
  const palette = useVolumePalette(section?.volumeId);
  const sharedFields = {
    palette,
    volumeCode: findRecord(catalog.volumesById, section?.volumeId)?.code,
  };

  if (isPersonalScope(scope)) {
    const picture = { artwork: PERSONAL_SCOPE_ARTWORK[scope.type] };
    return { ...sharedFields, title: t(`practice.${scope.type}`), picture };
  }
  switch (section?.type) {
    case "module":
      return {
        ...sharedFields,
        title: section.title,
        isTitleGerman: true,
        moduleLabel: t("common.module", { number: section.number }),
        picture: { url: section.imageUrl },
      };
    case "review": {
      const range = { first: section.firstModuleNumber, last: section.lastModuleNumber };
      return {
        ...sharedFields,
        title: t("practice.review", range),
        picture: { artwork: "trophy" },
      };
    }
    case "page":
      return {
        ...sharedFields,
        title: t("common.page", { number: section.number }),
        picture: { artwork: "words" },
      };
    default:
      return { ...sharedFields, title: t("practice.removedScope"), picture: { artwork: "books" } };
  }
}
