import { scopeSchema } from "@taptrail/protocol/changes";
import { editSchema } from "@taptrail/protocol/edits";
import * as z from "@taptrail/protocol/zod";

export const OP_KEY_PREFIX = "op/";

/** The stored form of one gesture. Changing it needs a new `format` and a migration from this one. */
export const pendingOpSchema = z.object({
  format: z.literal(1),
  /** Sent as the Idempotency-Key. */
  id: z.string(),
  /** Strictly increasing on one device, also when its clock is set back. */
  sequence: z.number(),
  scope: scopeSchema,
  /** Each holds an entity, an op and a payload. They apply atomically. */
  edits: z.array(editSchema),
  createdAt: z.string(),
  /** The server's message. A refused op stays until it is dismissed or retried. */
  refusal: z.string().optional(),
});

export type PendingOp = z.infer<typeof pendingOpSchema>;

export function getOpKey({ sequence, id }: PendingOp): string {
  return `${OP_KEY_PREFIX}${String(sequence).padStart(16, "0")}-${id}`;
}
