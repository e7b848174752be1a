import { createRequiredTextSchema, idSchema } from "../fields";
import { OVERLAY_KINDS, TARGET_TYPES, TRIGGERS } from "../interactions";
import { LIMITS } from "../limits";
import { normalizeLinkUrl } from "../link-url";
import { TRANSITIONS } from "../transitions";
import * as z from "../zod";
import { defineEntity } from "./descriptor";
import { projectRowSchema } from "./row";
import { baseImageSchema, mediaKeySchema } from "./screen";

const RECT_MESSAGE = "Keep the hotspot inside the screen";
const URL_MESSAGE = "Enter a web address, or a mailto: or tel: link";
const OVERLAY_MESSAGE = "Keep the overlay inside the screen";
const DURATION_MESSAGE = "Use a duration from 100 to 1000 ms";

const overlayOffsetSchema = z
  .number(OVERLAY_MESSAGE)
  .min(-1, OVERLAY_MESSAGE)
  .max(1, OVERLAY_MESSAGE);
const offsetSchema = z.number(RECT_MESSAGE).min(0, RECT_MESSAGE).max(1, RECT_MESSAGE);
const extentSchema = offsetSchema.positive("A hotspot needs a width and a height");

export const rectSchema = z.object({
  x: offsetSchema,
  y: offsetSchema,
  w: extentSchema,
  h: extentSchema,
});

const linkUrlSchema = createRequiredTextSchema(LIMITS.urlLength, URL_MESSAGE)
  .refine((text) => normalizeLinkUrl(text) !== null, URL_MESSAGE)
  .overwrite((text) => normalizeLinkUrl(text) ?? text);

const durationMsSchema = z
  .int(DURATION_MESSAGE)
  .min(LIMITS.transitionMs.min, DURATION_MESSAGE)
  .max(LIMITS.transitionMs.max, DURATION_MESSAGE);

const editableFields = {
  ...rectSchema.shape,
  trigger: z.enum(TRIGGERS, "Choose a tap, a swipe or hover"),
  targetType: z.enum(TARGET_TYPES, "Choose a screen, Back, a URL, a toggle or a text field"),
  /** For a toggle, the screen that shows the other state. For an input, the one that Enter opens. */
  targetId: idSchema.nullable(),
  url: linkUrlSchema.nullable(),
  transition: z.enum(TRANSITIONS, "Choose one of the six transitions"),
  durationMs: durationMsSchema,
  keepScroll: z.boolean(),
  isOverlay: z.boolean(),
  overlayKind: z.enum(OVERLAY_KINDS, "Choose a kind of overlay"),
  /** Moves a dialog, menu or toast from its natural position, in fractions of the viewport. */
  overlayOffsetX: overlayOffsetSchema,
  overlayOffsetY: overlayOffsetSchema,
  /** The element under the hotspot stays in the viewport while the body scrolls. */
  keepInView: z.boolean(),
  /** A shared hotspot is one row per screen, all with this id. An update reaches every row. */
  sharedId: idSchema.nullable(),
  /** The image edge from which the rows of a shared hotspot keep their distance. */
  anchor: z.enum(["top", "bottom"]),
  /** True when the hotspot's control was not found in a replacement image. */
  needsCheck: z.boolean(),
  /**
   * The rectangle on an earlier image from which the server derives the current one. Null once a
   * user has positioned or kept the hotspot on the current image.
   */
  origin: rectSchema.extend({ imageKey: mediaKeySchema }).nullable(),
};

export const hotspotSchema = projectRowSchema.extend({
  ...editableFields,
  screenId: idSchema,
  /** The text that the server recognised under the hotspot, such as "Check out". */
  label: z.string().nullable(),
});
const hotspotPatchSchema = z.object({ ...editableFields, baseImage: baseImageSchema }).partial();
export const hotspotCreateSchema = hotspotPatchSchema.extend({
  ...rectSchema.shape,
  screenId: idSchema,
});

export type Hotspot = z.infer<typeof hotspotSchema>;

/** In fractions of an image. `unit` is never set: it keeps a rectangle in pixels from passing as one. */
export interface Rect extends z.infer<typeof rectSchema> {
  readonly unit?: "fraction";
}

export const hotspotEntity = defineEntity({
  schemas: { row: hotspotSchema, create: hotspotCreateSchema, patch: hotspotPatchSchema },
  defaults: {
    trigger: "tap",
    targetType: "screen",
    targetId: null,
    url: null,
    transition: "push",
    durationMs: LIMITS.transitionMs.default,
    keepScroll: false,
    isOverlay: false,
    overlayKind: "full",
    overlayOffsetX: 0,
    overlayOffsetY: 0,
    keepInView: false,
    sharedId: null,
    anchor: "top",
    needsCheck: false,
    origin: null,
    label: null,
  },
  references: {
    screenId: { entity: "screen", onPurge: "delete", isContainer: true },
    targetId: { entity: "screen", onPurge: "clear" },
  },
  mergeGroups: {
    rect: ["x", "y", "w", "h"],
    target: ["targetType", "targetId", "url"],
    overlayOffset: ["overlayOffsetX", "overlayOffsetY"],
  },
  scopeKind: "project",
  writePermission: "content.write",
  retention: "restore-window",
  maxRowCount: 30_000,
});
