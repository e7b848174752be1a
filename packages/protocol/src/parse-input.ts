import type { z } from "zod";
import { ApiError } from "./errors";

/** Parses `input`, or throws an `invalid` ApiError that carries the first issue and its field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ApiError("invalid", issue?.message ?? "Check this value", {
    field: issue?.path.join(".") || undefined,
  });
}
