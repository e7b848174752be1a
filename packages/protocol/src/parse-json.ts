import type { z } from "zod";

/** Returns null when `text` is not JSON or does not match `schema`. */
export function parseJson<Value>(schema: z.ZodType<Value>, text: string): Value | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
