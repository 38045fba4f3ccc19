import groupBy from "lodash/groupBy";
import sumBy from "lodash/sumBy";
import type { ReactElement } from "react";

import { paginateItems } from "@/scripts/media/book/paginateItems";
import { formatLabeledSolutions, formatSolution } from "@/scripts/media/book/solutions";
import { isTaskBlock } from "@/scripts/sources/blockSchemas";
import type { ModuleSource, PageSource, VolumeSource } from "@/scripts/sources/sourceSchemas";
import { listQuestions } from "@/scripts/sources/sourceSelectors";

import { BookPage, formatModuleTitle } from "./BookPage";

export const ANSWER_KEY_TITLE = "Lösungen";
const LINES_PER_PAGE = 33;
const CHARACTERS_PER_LINE = 74;
const LABEL_PADDING_LENGTH = 4;
const ENTRY_SPACING_LINE_COUNT = 0.3;

type Solution = { label: string; text: string };
type AnswerEntry = { moduleTitle: string; pageNumber: number; solutions: Solution[] };
type Props = { volume: VolumeSource; pageNumber: number; entries: AnswerEntry[] };

function listSolutions(module: ModuleSource, { blocks }: PageSource): Solution[] {
  const solutions = blocks
    .filter(isTaskBlock)
    .map((task, index) => ({ label: String(index + 1), text: formatSolution(task) }));
  if (blocks.some((block) => block.type === "selfCheck")) {
    const questions = listQuestions(module);
    const text = formatLabeledSolutions(questions.map((question) => question.answer));
    solutions.push({ label: "Ich kann", text });
  }
  return solutions.filter((solution) => solution.text !== "");
}

function estimateLineCount({ solutions }: AnswerEntry): number {
  const length = sumBy(
    solutions,
    ({ label, text }) => label.length + LABEL_PADDING_LENGTH + text.length,
  );
  return Math.ceil(length / CHARACTERS_PER_LINE) + ENTRY_SPACING_LINE_COUNT;
}

/** Returns one entry per lesson page that has solutions, grouped by answer key page. */
export function paginateAnswerKey(volume: VolumeSource): AnswerEntry[][] {
  const entries = volume.modules
    .flatMap((module) =>
      module.pages.map((page) => ({
        moduleTitle: formatModuleTitle(module),
        pageNumber: page.number,
        solutions: listSolutions(module, page),
      })),
    )
    .filter((entry) => entry.solutions.length > 0);
  return paginateItems(entries, LINES_PER_PAGE, estimateLineCount);
}

export function AnswerKeyPage({ volume, pageNumber, entries }: Props): ReactElement {
  const title = `${ANSWER_KEY_TITLE}: Seite ${entries[0].pageNumber} bis ${entries.at(-1)?.pageNumber}`;
  return (
    <BookPage className="answer-key" volume={volume} pageNumber={pageNumber} title={title}>
      {Object.entries(groupBy(entries, "moduleTitle")).map(([moduleTitle, moduleEntries]) => (
        <section key={moduleTitle}>
          <h3>{moduleTitle}</h3>
          {moduleEntries.map((entry) => (
            <AnswerRow key={entry.pageNumber} {...entry} />
          ))}
        </section>
      ))}
    </BookPage>
  );
}

function AnswerRow({ pageNumber, solutions }: AnswerEntry): ReactElement {
  return (
    <div className="answer-row">
      <strong>{`Seite ${pageNumber}`}</strong>
      <p>
        {solutions.map(({ label, text }) => (
          <span key={label}>
            <strong>{label}</strong>
            {`\u00a0${text} `}
          </span>
        ))}
      </p>
    </div>
  );
}
