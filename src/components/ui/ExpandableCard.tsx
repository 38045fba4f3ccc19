import { type ReactNode, useState } from "react";

import { colors } from "@/src/theme/colors";

import { Card } from "./Card";
import { Icon } from "./Icon";
import { type ListRowProps, PressableRow } from "./ListRow";

type Props = ListRowProps & { isInitiallyExpanded?: boolean };

/** A row that shows and hides `children` under it. */
export function ExpandableCard({
  isInitiallyExpanded = false,
  children,
  ...rowProps
}: Props): ReactNode {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <Card>
      <PressableRow
        trailing={
          <Icon name={isExpanded ? "collapse" : "expand"} size={16} color={colors.iconSecondary} />
        }
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        {...rowProps}
      />
      {isExpanded && children}
    </Card>
  );
}
