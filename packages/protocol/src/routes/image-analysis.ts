import { hotspotSchema, rectSchema } from "../entities/hotspot";
import { mediaKeySchema } from "../entities/screen";
import { idSchema } from "../fields";
import { defineRoute, idParamsSchema } from "../route";
import * as z from "../zod";

export const listElementsRoute = defineRoute({
  method: "GET",
  path: "/media/:key/elements",
  summary: "List the boxes of an image's elements. The first box that holds a tap fits it best.",
  params: z.object({ key: mediaKeySchema }),
  response: z.object({
    items: z.array(rectSchema),
    nextCursor: z.string().nullable(),
    /** Labels inside the elements and bars around them, which a tap does not select. */
    alternatives: z.array(rectSchema).default([]),
  }),
});

export const changedRegionsSchema = z.object({
  /** New or changed content, in fractions of the image `key`. */
  regions: z.array(rectSchema),
  /** Removed or changed content, in fractions of the image `previousKey`. */
  previousRegions: z.array(rectSchema),
});

export type ChangedRegions = z.infer<typeof changedRegionsSchema>;

export const listChangedRegionsRoute = defineRoute({
  method: "GET",
  path: "/media/:key/changes/:previousKey",
  summary: "List the regions in which two images differ. Content that only moved is left out.",
  params: z.object({ key: mediaKeySchema, previousKey: mediaKeySchema }),
  response: changedRegionsSchema,
});

export const findMatchingScreensRoute = defineRoute({
  method: "POST",
  path: "/projects/:id/region-matches",
  summary: "Find the other screens whose picture matches a region of one screen",
  params: idParamsSchema,
  body: z.object({ screenId: idSchema, region: rectSchema, anchor: hotspotSchema.shape.anchor }),
  response: z.object({ screenIds: z.array(idSchema) }),
});
