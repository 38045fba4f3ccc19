import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PressableRow } from "@/src/components/ui/ListRow";
import { Stars } from "@/src/components/ui/Stars";
import { Thumbnail } from "@/src/components/ui/Thumbnail";
import { findBestGameScore, getScopeResults } from "@/src/domain/progress";
import type { Scope } from "@/src/domain/scope";
import { countStars } from "@/src/domain/scoring";
import { useProgress } from "@/src/hooks/useProgress";
import { joinDetails } from "@/src/utils/text";

import { useScopeDescription } from "./useScopeDescription";

type Props = { scope: Scope; detail?: string; color?: string; onPress(): void };

/** A module or a review, with the stars of its best game. */
export function ScopeRow({ scope, detail, ...rowProps }: Props): ReactNode {
  const { t } = useTranslation();
  const { title, isTitleGerman, moduleLabel, picture } = useScopeDescription(scope);
  const starCount = countStars(findBestGameScore(getScopeResults(useProgress(), scope)));
  return (
    <PressableRow
      title={title}
      isTitleGerman={isTitleGerman}
      subtitle={joinDetails([moduleLabel, detail])}
      detailLabel={t("common.starsCount", { count: starCount })}
      leading={<Thumbnail source={picture} />}
      trailing={<Stars starCount={starCount} />}
      {...rowProps}
    />
  );
}
