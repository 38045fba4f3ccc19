import { type Document, isNode, isScalar, LineCounter, parseDocument, visit } from "yaml";
import { z } from "zod";

import { assertNoErrors, CommandError } from "@/scripts/command/CommandError";

import { readTextFile } from "./sourceFiles";

export type FieldPath = PropertyKey[];
export type FieldIssue = { path: FieldPath; message: string };

export type FieldLocator = {
  /** Returns "<file>:<line>: <field>". */
  formatLocation: (path: FieldPath) => string;
};

export type YamlFile<Data> = FieldLocator & { data: Data };

/** A missing field has no node, so it takes the offset of its closest ancestor. */
function findOffset(document: Document, path: FieldPath): number {
  const node = document.getIn(path, true);
  if (isNode(node) && node.range) return node.range[0];
  return path.length === 0 ? 0 : findOffset(document, path.slice(0, -1));
}

/** Includes warnings, because an unknown tag drops the first word of a text such as `!Hallo du`. */
function findSyntaxErrors(document: Document): { offset: number; message: string }[] {
  const syntaxErrors = [...document.errors, ...document.warnings].map(({ pos, message }) => ({
    offset: pos[0],
    message,
  }));
  visit(document, {
    Alias: (_, alias) => {
      if (alias.resolve(document)) return;
      const message = `unknown alias *${alias.source}; a text that starts with * needs quotes`;
      syntaxErrors.push({ offset: alias.range?.[0] ?? 0, message });
    },
  });
  return syntaxErrors;
}

/** YAML types `12`, `7.30` and `true`. Where `issues` expect a string, this restores the text. */
function restoreTextScalars(document: Document, issues: z.core.$ZodIssue[]): void {
  for (const issue of issues) {
    const node = document.getIn(issue.path, true);
    const isTextExpected = issue.code === "invalid_type" && issue.expected === "string";
    if (isTextExpected && isScalar(node) && node.value !== null) node.value = node.source;
  }
}

function validateDocument<Data>(
  document: Document,
  schema: z.ZodType<Data>,
): z.ZodSafeParseResult<Data> {
  const result = schema.safeParse(document.toJS());
  if (result.success) return result;
  restoreTextScalars(document, result.error.issues);
  return schema.safeParse(document.toJS(), { reportInput: true });
}

function convertSchemaIssue(issue: z.core.$ZodIssue): FieldIssue[] {
  const { path, message, input } = issue;
  if (issue.code === "unrecognized_keys") {
    return issue.keys.map((key) => ({ path: [...path, key], message: "unknown field" }));
  }
  if (input === undefined) return [{ path, message: "required field is missing" }];
  // `plural: null` may mean no plural, and `lemma: null` the German zero.
  if (input === null) return [{ path, message: 'has no value; the word "null" needs quotes' }];
  return [
    { path, message: typeof input === "string" ? `${message} (value: "${input}")` : message },
  ];
}

export function formatIssues({ formatLocation }: FieldLocator, issues: FieldIssue[]): string[] {
  return issues.map(({ path, message }) => `${formatLocation(path)}: ${message}`);
}

/** Throws a `CommandError` with every syntax error of `filePath`, or else every `schema` violation. */
export function readYamlFile<Data>(filePath: string, schema: z.ZodType<Data>): YamlFile<Data> {
  const lineCounter = new LineCounter();
  const document = parseDocument(readTextFile(filePath), {
    lineCounter,
    prettyErrors: false,
  });
  const formatLine = (offset: number): string => `${filePath}:${lineCounter.linePos(offset).line}`;
  const formatLocation = (path: FieldPath): string =>
    `${formatLine(findOffset(document, path))}: ${z.core.toDotPath(path) || "document"}`;

  assertNoErrors(
    findSyntaxErrors(document).map(
      ({ offset, message }) => `${formatLine(offset)}: invalid YAML: ${message}`,
    ),
  );
  if (!document.contents) throw new CommandError([`${filePath}: is empty`]);
  const result = validateDocument(document, schema);
  if (!result.success) {
    const issues = result.error.issues.flatMap(convertSchemaIssue);
    throw new CommandError(formatIssues({ formatLocation }, issues));
  }
  return { data: result.data, formatLocation };
}
