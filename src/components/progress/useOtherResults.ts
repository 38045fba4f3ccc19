import { getResultScope } from "@/src/domain/progress";
import { listPracticeUnits } from "@/src/domain/reviewBlocks";
import { getScopeKey } from "@/src/domain/scope";
import { useCatalog } from "@/src/hooks/useCatalog";
import { useProgress } from "@/src/hooks/useProgress";
import type { Result } from "@/src/storage/recordSchemas";

/** Returns the results that no module or review lists, including those of a removed module. */
export function useOtherResults(): Result[] {
  const units = useCatalog().volumes.flatMap(({ modules }) => listPracticeUnits(modules));
  const unitScopeKeys = new Set(units.map(getScopeKey));
  return useProgress().results.filter(
    (result) => !unitScopeKeys.has(getScopeKey(getResultScope(result))),
  );
}
