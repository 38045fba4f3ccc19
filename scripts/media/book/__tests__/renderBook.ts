import path from "node:path";

import { createBookJob } from "@/scripts/media/book/bookJob";
import { moduleSourceSchema } from "@/scripts/sources/sourceSchemas";

const CONTENT_DIRECTORY = path.join(__dirname, "../../../../content");

/** Returns the HTML of each page of a book with `modules`, indexed by page number. */
export function renderBook(...modules) {
  const volume = {
    id: "sample",
    directory: path.join(CONTENT_DIRECTORY, "sample"),
    code: "A1.1",
    title: "Hallo!",
    introductions: [],
    modules: modules.map((module, index) =>
      moduleSourceSchema.parse({
        id: `m${index + 1}`,
        number: index + 1,
        title: "Schule",
        ...module,
      }),
    ),
  };
  const { inputs } = createBookJob(
    { directory: CONTENT_DIRECTORY, cast: [], volumes: [volume] },
    volume,
  );
  return inputs.split(/(?=<article)/);
}

export function extractText(html) {
  return html.replace(/<[^>]+>/g, " ").replace(/\s+/g, " ");
}
