import * as z from "@taptrail/protocol/zod";

// Real files break their own standard in details, such as `parameters: null` or a numeric tag.
// These schemas replace such a detail with a default, so that it does not refuse the whole file.

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** Any scalar as text; anything else as "". */
export const lenientTextSchema = z
  .unknown()
  .optional()
  .transform((value) => (value === undefined || typeof value === "object" ? "" : String(value)));

export const lenientFlagSchema = lenientTextSchema.transform((text) => text === "true");

/** An object, not copied; anything else as `{}`. */
export const lenientRecordSchema = z
  .unknown()
  .optional()
  .transform((value) => (isRecord(value) ? value : {}));

/** A list; anything else as `[]`. */
export const lenientListSchema = z
  .unknown()
  .optional()
  .transform((value): unknown[] => (Array.isArray(value) ? value : []));

/** The items of a list that `itemSchema` accepts. */
export function createLenientListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return lenientListSchema.transform((items) =>
    items.flatMap((item) => itemSchema.safeParse(item).data ?? []),
  );
}
