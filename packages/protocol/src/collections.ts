import * as z from "./zod";

// zod collects an issue for every invalid item, which takes hundreds of times a request's size in
// memory. These schemas show it only the items up to the first failure. Requests use no others.

/** The shortest prefix of `items` that is still invalid, or all of them when they are valid. */
function truncateAtFailure<Item>(
  items: Item[],
  maxCount: number,
  isValid: (item: Item) => boolean,
): Item[] {
  const failureIndex = items.findIndex((item, index) => index === maxCount || !isValid(item));
  return failureIndex === -1 ? items : items.slice(0, failureIndex + 1);
}

/** A list of at most `maxCount` items, whose parsing stops at the first invalid one. */
export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
  maxCount: number,
  tooManyMessage = `Use ${maxCount} items or fewer`,
): z.ZodType<z.output<Item>[], z.input<Item>[]> {
  const isValid = (item: unknown): boolean => itemSchema.safeParse(item).success;
  return z.preprocess<unknown, z.ZodArray<Item>, z.input<Item>[]>(
    (input) => (Array.isArray(input) ? truncateAtFailure(input, maxCount, isValid) : input),
    z.array(itemSchema).max(maxCount, tooManyMessage),
  );
}

interface DictionaryOptions {
  keySchema: z.ZodString;
  valueSchema: z.ZodString;
  maxCount: number;
  invalidKeyMessage: string;
  tooManyMessage: string;
}

type Dictionary = Record<string, string>;

/** An object of at most `maxCount` strings, whose parsing stops at the first invalid entry. */
export function createDictionarySchema(
  options: DictionaryOptions,
): z.ZodType<Dictionary, Dictionary> {
  const { keySchema, valueSchema, maxCount, invalidKeyMessage, tooManyMessage } = options;
  const isValid = ([key, value]: [string, unknown]): boolean =>
    keySchema.safeParse(key).success && valueSchema.safeParse(value).success;

  function truncateEntries(input: unknown): unknown {
    if (typeof input !== "object" || input === null || Array.isArray(input)) return input;
    // z.record neither reports nor counts this key, so it must not decide where the entries end.
    const entries = Object.entries(input).filter(([key]) => key !== "__proto__");
    return Object.fromEntries(truncateAtFailure(entries, maxCount, isValid));
  }

  return z.preprocess<unknown, z.ZodType<Dictionary>, Dictionary>(
    truncateEntries,
    z
      .record(keySchema, valueSchema, invalidKeyMessage)
      .refine((dictionary) => Object.keys(dictionary).length <= maxCount, tooManyMessage),
  );
}
