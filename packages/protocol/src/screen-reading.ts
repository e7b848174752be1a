import { rectSchema } from "./entities/hotspot";
import * as z from "./zod";

/** 8-bit red, green and blue. */
const colorSchema = z.tuple([z.int(), z.int(), z.int()]);

/** How an item of a bar is drawn. The selected item differs from the others in at least one. */
const appearanceSchema = z.object({
  color: colorSchema,
  background: colorSchema,
  /** The area that its strokes cover, in square points. A filled icon has more than an outline. */
  inkArea: z.number(),
});

const phraseSchema = rectSchema.extend({
  text: z.string(),
  /** The tappable box around the text. Null for running text and for the heading of a menu. */
  control: rectSchema.extend(appearanceSchema.shape).nullable(),
});

const tabSchema = rectSchema.extend(appearanceSchema.shape);

/** What the server found in one image. Every position is in fractions of that image. */
export const screenReadingSchema = z.object({
  title: z.string().nullable(),
  /** Runs of words on one line, in reading order. */
  phrases: z.array(phraseSchema),
  icons: z.array(rectSchema.extend({ kind: z.enum(["back", "close", "logo"]) })),
  /** The items of a tab bar at the bottom, from left to right. */
  tabs: z.array(tabSchema),
  /** The heights of the top bar and the tab bar, or 0. */
  headerHeight: z.number(),
  footerHeight: z.number(),
});

export type Color = z.infer<typeof colorSchema>;
export type Appearance = z.infer<typeof appearanceSchema>;
export type Phrase = z.infer<typeof phraseSchema>;
export type ScreenReading = z.infer<typeof screenReadingSchema>;

/** By image key. An image that has not been read has no entry. */
export type ScreenReadings = ReadonlyMap<string, ScreenReading>;

export const EMPTY_READING: ScreenReading = {
  title: null,
  phrases: [],
  icons: [],
  tabs: [],
  headerHeight: 0,
  footerHeight: 0,
};

export function getReadingsQueryKey(projectId: string): string[] {
  return ["screen-readings", projectId];
}
