import { idSchema, timestampSchema, versionSchema } from "../fields";
import * as z from "../zod";

export const rowSchema = z.object({
  id: idSchema,
  /** The document version that last wrote this row; 0 until the server confirms the row. */
  version: versionSchema,
  /** Non-null on a tombstone. */
  deletedAt: timestampSchema.nullable(),
});

export const projectRowSchema = rowSchema.extend({ projectId: idSchema });

/** Moves a row after the sibling `afterId`, or to the front when it is null. */
export const moveFields = { afterId: idSchema.nullable() };
