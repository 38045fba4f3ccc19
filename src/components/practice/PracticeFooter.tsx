import type { ReactNode } from "react";

import { useRootNavigation } from "@/src/components/navigation/useRootNavigation";
import { Button } from "@/src/components/ui/Button";
import { ScreenFooter } from "@/src/components/ui/ScreenFooter";
import type { Scope } from "@/src/domain/scope";

type Props = { label: string; scope: Scope };

export function PracticeFooter({ label, scope }: Props): ReactNode {
  const navigation = useRootNavigation();
  return (
    <ScreenFooter>
      <Button
        icon="practice"
        label={label}
        onPress={() => navigation.navigate("GameGrid", { scope })}
      />
    </ScreenFooter>
  );
}
