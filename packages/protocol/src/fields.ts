import { LIMITS } from "./limits";
import * as z from "./zod";

// PostgreSQL returns uuid columns in lower case, so ids are normalized to match.
export const idSchema = z.guid("This isn't a valid id").toLowerCase();

export const timestampSchema = z.iso.datetime();

export const emailSchema = z
  .string("Enter an email address")
  .trim()
  .toLowerCase()
  .max(254, "This email address is too long")
  .regex(z.regexes.html5Email, "Enter an email address, like name@company.com");

// PostgreSQL stores neither NUL nor an unpaired surrogate.
function isStorableText(text: string): boolean {
  return !text.includes("\0") && !/\p{Surrogate}/u.test(text);
}

function limitLength(schema: z.ZodString, maxLength: number): z.ZodString {
  const isWithinLimit = (text: string): boolean =>
    text.length <= maxLength || (text.length <= 2 * maxLength && [...text].length <= maxLength);
  return schema
    .refine(isWithinLimit, `Use ${maxLength} characters or fewer`)
    .refine(isStorableText, "This text has a character that can't be saved")
    .meta({ maxLength });
}

/** Text stored verbatim. `maxLength` counts code points. */
export function createTextSchema(maxLength: number): z.ZodString {
  return limitLength(z.string("Enter some text"), maxLength);
}

/** Trimmed, non-empty text. `maxLength` counts code points. */
export function createRequiredTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return limitLength(z.string(emptyMessage).trim().min(1, emptyMessage), maxLength);
}

export const nameSchema = createRequiredTextSchema(LIMITS.nameLength, "Enter a name");

export const versionSchema = z.int32().min(0);
