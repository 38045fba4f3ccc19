import { type Document, isNode, isScalar, LineCounter, parseDocument } from "yaml";
import { z } from "zod";

import { assertNoProblems, SourceError } from "./SourceError";
import { readTextFile } from "./sourceFiles";

export type FieldPath = PropertyKey[];
export type FieldIssue = { path: FieldPath; message: string };

export type YamlFile<Data> = {
  data: Data;
  /** Returns "<file>:<line>: <field>". */
  formatLocation: (path: FieldPath) => string;
};

/** A missing field has no node, so it takes the offset of its closest ancestor. */
function findOffset(document: Document, path: FieldPath): number {
  const node = document.getIn(path, true);
  if (isNode(node) && node.range) return node.range[0];
  return path.length === 0 ? 0 : findOffset(document, path.slice(0, -1));
}

/** YAML types `12`, `7.30` and `null`. Where `schema` expects a string, this restores the text. */
function restoreTextScalars(document: Document, schema: z.ZodType): void {
  for (const issue of schema.safeParse(document.toJS()).error?.issues ?? []) {
    const node = document.getIn(issue.path, true);
    if (issue.code === "invalid_type" && issue.expected === "string" && isScalar(node)) {
      node.value = node.source;
    }
  }
}

function convertSchemaIssue(issue: z.core.$ZodIssue): FieldIssue[] {
  const { path, message, input } = issue;
  if (issue.code === "unrecognized_keys") {
    return issue.keys.map((key) => ({ path: [...path, key], message: "unknown field" }));
  }
  if (input === undefined) return [{ path, message: "required field is missing" }];
  return [{ path, message: typeof input === "string" ? `${message} (value: "${input}")` : message }];
}

export function formatIssues(
  { formatLocation }: Pick<YamlFile<unknown>, "formatLocation">,
  issues: FieldIssue[],
): string[] {
  return issues.map(({ path, message }) => `${formatLocation(path)}: ${message}`);
}

/** Throws a `SourceError` with every syntax error of `filePath`, or else every `schema` violation. */
export async function readYamlFile<Data>(
  filePath: string,
  schema: z.ZodType<Data>,
): Promise<YamlFile<Data>> {
  const lineCounter = new LineCounter();
  const document = parseDocument(await readTextFile(filePath), { lineCounter, prettyErrors: false });
  const formatLine = (offset: number): string => `${filePath}:${lineCounter.linePos(offset).line}`;
  const formatLocation = (path: FieldPath): string =>
    `${formatLine(findOffset(document, path))}: ${z.core.toDotPath(path) || "document"}`;

  assertNoProblems(
    document.errors.map(({ pos, message }) => `${formatLine(pos[0])}: invalid YAML: ${message}`),
  );
  restoreTextScalars(document, schema);
  const result = schema.safeParse(document.toJS(), { reportInput: true });
  if (!result.success) {
    const issues = result.error.issues.flatMap(convertSchemaIssue);
    throw new SourceError(formatIssues({ formatLocation }, issues));
  }
  return { data: result.data, formatLocation };
}
