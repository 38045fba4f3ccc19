import { createContext, use } from "react";

import type { Catalog } from "@/src/data/catalog";

export const CatalogContext = createContext<Catalog | null>(null);

export function useCatalog(): Catalog {
  const catalog = use(CatalogContext);
  if (!catalog) throw new Error("useCatalog was called outside CatalogContext");
  return catalog;
}
