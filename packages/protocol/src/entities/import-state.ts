import { createDictionarySchema } from "../collections";
import { createTextSchema } from "../fields";
import { LIMITS } from "../limits";
import * as z from "../zod";

const MAX_PART_COUNT = 4000;

const digestsSchema = createDictionarySchema({
  keySchema: createTextSchema(300),
  valueSchema: createTextSchema(32),
  maxCount: MAX_PART_COUNT,
  invalidKeyMessage: "Check the parts' ids",
  tooManyMessage: `Use ${MAX_PART_COUNT} parts or fewer`,
});

/** What an imported file last said about a row: the base of the next import's three-way merge. */
export const importStateSchema = z.object({
  /** The title of the description or collection. Empty for an environment file. */
  apiName: createTextSchema(LIMITS.nameLength),
  /** Keeps this API's variables apart from those of an API that was imported earlier. */
  variablePrefix: createTextSchema(LIMITS.nameLength),
  /** A digest of each value, by part id. */
  digests: digestsSchema,
  /** The same for values that an import offered. One becomes the base once the row has it. */
  offeredDigests: digestsSchema,
});

export type ImportState = z.infer<typeof importStateSchema>;
