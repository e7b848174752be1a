import { createListSchema } from "../collections";
import { rectSchema } from "../entities/hotspot";
import { mediaKeySchema } from "../entities/screen";
import { idSchema } from "../fields";
import { cursorQuerySchema, defineRoute, idParamsSchema } from "../route";
import { screenReadingSchema } from "../screen-reading";
import * as z from "../zod";

export const MAX_READINGS_PER_REQUEST = 100;

export const findScreenReadingsRoute = defineRoute({
  method: "POST",
  path: "/projects/:id/screen-readings",
  summary: "Get the text, icons and bars that were recognised in some of a project's images",
  params: idParamsSchema,
  body: z.object({ imageKeys: createListSchema(mediaKeySchema, MAX_READINGS_PER_REQUEST) }),
  response: z.object({
    items: z.array(z.object({ imageKey: mediaKeySchema, reading: screenReadingSchema })),
    /** How many of the project's screens are waiting to be read. */
    pendingCount: z.int(),
  }),
});

const linkSuggestionSchema = rectSchema.extend({
  id: z.string(),
  screenId: idSchema,
  targetType: z.enum(["screen", "back"]),
  targetId: idSchema.nullable(),
  label: z.string().nullable(),
});

export type LinkSuggestion = z.infer<typeof linkSuggestionSchema>;

export const listLinkSuggestionsRoute = defineRoute({
  method: "GET",
  path: "/projects/:id/link-suggestions",
  summary: "List the confident link suggestions. pendingCount screens have not been read yet.",
  params: idParamsSchema,
  query: cursorQuerySchema,
  response: z.object({
    items: z.array(linkSuggestionSchema),
    nextCursor: z.string().nullable(),
    pendingCount: z.int(),
  }),
});
