import memoize from "lodash/memoize";
import { z } from "zod";

/**
 * Returns an equivalent schema that validates many records faster. Each schema is compiled once.
 * If the engine refuses the generated code, zod returns the schema unchanged.
 */
export const compileSchema = memoize(z.compile);
