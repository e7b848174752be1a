import { hotspotSchema, rectSchema } from "./entities/hotspot";
import { screenImageSchema, screenSchema } from "./entities/screen";
import { idSchema } from "./fields";
import { OVERLAY_KINDS, TRIGGERS } from "./interactions";
import { VIEWPORT_KINDS } from "./viewports";
import * as z from "./zod";

const prototypeHotspotSchema = hotspotSchema
  .pick({ id: true, transition: true, durationMs: true, keepScroll: true, isOverlay: true })
  .extend({
    ...rectSchema.shape,
    isShared: z.boolean(),
    trigger: z.enum(TRIGGERS).optional(),
    overlayKind: z.enum(OVERLAY_KINDS).optional(),
    overlayOffset: z.object({ x: z.number(), y: z.number() }).optional(),
    keepInView: z.boolean().optional(),
    label: z.string().optional(),
    target: z.discriminatedUnion("type", [
      z.object({ type: z.literal("screen"), screenId: idSchema }),
      z.object({ type: z.literal("back") }),
      z.object({ type: z.literal("url"), url: z.string() }),
      z.object({ type: z.literal("toggle"), controlId: idSchema, screenId: idSchema }),
      z.object({ type: z.literal("input"), controlId: idSchema, screenId: idSchema.nullable() }),
      z.object({ type: z.literal("none") }),
    ]),
  });

const prototypeScreenSchema = screenSchema
  .pick({ id: true, headerPx: true, footerPx: true, isLoading: true })
  .extend({
    ...screenImageSchema.shape,
    name: z.string(),
    sectionName: z.string().nullable(),
    timer: z.object({ durationMs: z.int(), targetId: idSchema }).nullable(),
    hotspots: z.array(prototypeHotspotSchema),
  });

/** The wire form of the play engine's `Prototype`. */
export const prototypeSchema = z.object({
  name: z.string(),
  viewport: z.object({ kind: z.enum(VIEWPORT_KINDS), width: z.number(), height: z.number() }),
  startScreenId: idSchema.nullable(),
  screens: z.array(prototypeScreenSchema),
});
