import type { ReactNode } from "react";

import { Screen } from "@/src/components/ui/Screen";
import type { RoundProgress } from "@/src/domain/roundProgress";
import { TabletScaleContext } from "@/src/hooks/useLayout";
import { usePalette } from "@/src/hooks/usePalette";

import { LeaveGuard } from "./LeaveGuard";
import { RoundHeader } from "./RoundHeader";

/** Large enough for a class to read from a projector. */
const PROJECTOR_SCALE = 1.5;

type Props = { progress: RoundProgress; roundCount: number; children: ReactNode };

/** The screen of a running game or quiz. */
export function RoundShell({ progress, roundCount, children }: Props): ReactNode {
  const palette = usePalette();
  return (
    <Screen palette={palette} edges={["top", "left", "right"]}>
      <TabletScaleContext value={PROJECTOR_SCALE}>
        <RoundHeader progress={progress} roundCount={roundCount} />
        {children}
      </TabletScaleContext>
      <LeaveGuard />
    </Screen>
  );
}
