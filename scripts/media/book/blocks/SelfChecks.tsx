import sortBy from "lodash/sortBy";
import type { ReactElement } from "react";

import { shuffleTexts } from "@/scripts/media/book/shuffleTexts";
import { Picture } from "@/scripts/media/templates/Picture";
import type { ModuleSource, QuestionSource } from "@/scripts/sources/sourceSchemas";
import { listQuestions } from "@/scripts/sources/sourceSelectors";

import { Options, Tiles, WritingLines } from "./answerFields";
import { ItemLabel } from "./ItemList";

export function SelfChecks({ module }: { module: ModuleSource }): ReactElement {
  const allQuestions = listQuestions(module);
  return (
    <div className="self-checks">
      {module.selfChecks.map(({ statement, questions }) => (
        <section className="self-check" key={statement}>
          <h3>{statement}</h3>
          {questions.map((question) => (
            <div className="item" key={question.id}>
              <ItemLabel index={allQuestions.indexOf(question)} />
              <Question question={question} />
            </div>
          ))}
          {questions.length === 1 && (
            <Picture className="self-check-picture" picture="own:fips-puzzled" />
          )}
          <div className="options self-rating">
            <Options options={["Das klappt!", "Ich übe noch."]} />
          </div>
        </section>
      ))}
      <div className="quiz-note">
        <Picture picture="own:fips-celebrating" />
        <p>
          <strong>Geschafft!</strong> Diese Aufgaben gibt es auch als Quiz in der App.
        </p>
      </div>
    </div>
  );
}

function Question({ question }: { question: QuestionSource }): ReactElement {
  if (question.type === "choice") {
    return (
      <div className="question">
        <p>{question.prompt}</p>
        <div className="options">
          <Options options={question.options} />
        </div>
      </div>
    );
  }
  const orderedTiles = sortBy(question.tiles, (tile) =>
    ` ${question.answer} `.indexOf(` ${tile} `),
  );
  return (
    <div className="question">
      <p>{question.prompt}</p>
      <Tiles texts={shuffleTexts(orderedTiles)} />
      <WritingLines lineCount={1} />
    </div>
  );
}
