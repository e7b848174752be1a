import type { z } from "zod";

/** `message` is the user-facing cause, shown beneath "Couldn't read this file". */
export class UnreadableFileError extends Error {
  override readonly name = "UnreadableFileError";
}

const TYPE_NAMES: Record<string, string> = {
  array: "a list",
  object: "an object",
  record: "an object",
  string: "text",
};

/** Parses a required part of the file. `location` is the path of `data` within the file. */
export function parsePart<Schema extends z.ZodType>(
  schema: Schema,
  data: unknown,
  location: readonly PropertyKey[] = [],
): z.output<Schema> {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const path = [...location, ...(issue?.path ?? [])].map(String).join(" › ");
  const expectedType = issue?.code === "invalid_type" && TYPE_NAMES[issue.expected];
  throw new UnreadableFileError(
    `“${path.slice(0, 200)}” ${expectedType ? `should be ${expectedType}` : "isn't valid"}.`,
  );
}
