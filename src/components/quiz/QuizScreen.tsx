import { type ReactNode, useState } from "react";

import { MissingContentScreen } from "@/src/components/navigation/MissingContentScreen";
import type { RootScreenProps } from "@/src/components/navigation/routes";
import { findRecords } from "@/src/data/catalog";
import type { Outcome } from "@/src/domain/roundProgress";
import { useCatalog } from "@/src/hooks/useCatalog";
import { PaletteContext, useVolumePalette } from "@/src/hooks/usePalette";
import type { QuizMode } from "@/src/storage/recordSchemas";

import { QuizIntro } from "./QuizIntro";
import { QuizRounds } from "./QuizRounds";
import { QuizSummary } from "./QuizSummary";

type QuizPhase = { type: "intro" | "running" } | { type: "finished"; outcomes: Outcome[] };

export function QuizScreen({ route }: RootScreenProps<"Quiz">): ReactNode {
  const { moduleId } = route.params;
  const catalog = useCatalog();
  const module = catalog.modulesById.get(moduleId);
  const palette = useVolumePalette(module?.volumeId);
  // The first value is kept, so that a content update does not change a running quiz.
  const [questions] = useState(
    findRecords(catalog.quizQuestionsById, module?.quizQuestionIds ?? []),
  );
  const [mode, setMode] = useState<QuizMode>("normal");
  const [phase, setPhase] = useState<QuizPhase>({ type: "intro" });

  if (questions.length === 0) return <MissingContentScreen />;
  return (
    <PaletteContext value={palette}>
      {phase.type === "intro" && (
        <QuizIntro
          moduleId={moduleId}
          questionCount={questions.length}
          mode={mode}
          onChangeMode={setMode}
          onStart={() => setPhase({ type: "running" })}
        />
      )}
      {phase.type === "running" && (
        <QuizRounds
          key={mode}
          questions={questions}
          mode={mode}
          onRestartInNormalMode={() => setMode("normal")}
          onFinish={(outcomes) => setPhase({ type: "finished", outcomes })}
        />
      )}
      {phase.type === "finished" && (
        <QuizSummary
          moduleId={moduleId}
          mode={mode}
          questions={questions}
          outcomes={phase.outcomes}
          onPlayAgain={() => setPhase({ type: "intro" })}
        />
      )}
    </PaletteContext>
  );
}
