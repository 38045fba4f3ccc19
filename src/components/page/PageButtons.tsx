import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/components/ui/Button";
import { Grid } from "@/src/components/ui/Grid";
import type { Page } from "@/src/data/contentSchemas";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { spacing } from "@/src/theme/metrics";
import { joinLabels } from "@/src/utils/text";

type Props = { pages: Page[]; onPress(page: Page): void };

export function PageButtons({ pages, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const labels = pages.map(({ number }) => t("page.openPage", { number }));
  useAnnouncement(joinLabels(labels));
  return (
    <Grid columnCount={pages.length} gap={spacing.small}>
      {pages.map((page, index) => (
        <Button key={page.id} label={labels[index]} onPress={() => onPress(page)} />
      ))}
    </Grid>
  );
}
