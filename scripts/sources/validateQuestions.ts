import type { FieldIssue, FieldPath } from "./readYamlFile";
import type { ModuleSource, QuestionSource } from "./sourceSchemas";
import { findRepeatedEntries } from "./validateReferences";

/** Returns whether some order of all `tiles`, joined by spaces, equals `answer`. */
function canFormAnswer(tiles: string[], answer: string): boolean {
  if (tiles.length === 1) return tiles[0] === answer;
  return tiles.some((tile, tileIndex) => {
    if (tiles.indexOf(tile) < tileIndex || !answer.startsWith(`${tile} `)) return false;
    const remainingTiles = tiles.filter((_, index) => index !== tileIndex);
    return canFormAnswer(remainingTiles, answer.slice(tile.length + 1));
  });
}

function validateQuestion(question: QuestionSource, path: FieldPath): FieldIssue[] {
  const { answer } = question;
  if (question.type === "build") {
    if (canFormAnswer(question.tiles, answer)) return [];
    return [{ path: [...path, "tiles"], message: `the tiles cannot form the answer "${answer}"` }];
  }
  const issues = findRepeatedEntries(question.options, [...path, "options"]);
  if (!question.options.includes(answer)) {
    issues.push({ path: [...path, "answer"], message: `"${answer}" is not among the options` });
  }
  return issues;
}

export function validateQuestions(module: ModuleSource): FieldIssue[] {
  return module.selfChecks.flatMap(({ questions }, selfCheckIndex) =>
    questions.flatMap((question, index) =>
      validateQuestion(question, ["selfChecks", selfCheckIndex, "questions", index]),
    ),
  );
}
