import { createListSchema } from "../collections";
import { createTextSchema, idSchema, nameSchema } from "../fields";
import { LIMITS } from "../limits";
import * as z from "../zod";
import { defineEntity } from "./descriptor";
import { moveFields, projectRowSchema } from "./row";

const TIMER_MESSAGE = "Use a time from 0.5 to 30 seconds";
const BAR_MESSAGE = "Use a whole number of pixels, 0 or more";

export const MAX_SOURCE_PATH_COUNT = 8;
export const MAX_SOURCE_PATH_LENGTH = 1024;
export const MAX_DISMISSED_SUGGESTION_COUNT = 200;

const dimensionSchema = z.int("Use a whole number of pixels").min(1).max(LIMITS.imagePixels);

export const mediaKeySchema = z.string().regex(/^[\w-]{16,64}$/, "This isn't a valid media key");

export const barHeightSchema = z.int32(BAR_MESSAGE).min(0, BAR_MESSAGE);

const timerMsSchema = z
  .int(TIMER_MESSAGE)
  .min(LIMITS.timerMs.min, TIMER_MESSAGE)
  .max(LIMITS.timerMs.max, TIMER_MESSAGE);

const imageFields = { imageKey: mediaKeySchema, width: dimensionSchema, height: dimensionSchema };

export const screenImageSchema = z.object({
  ...imageFields,
  /** A small data URL set by the server; null while the image is still uploading. */
  placeholder: z.string().nullable(),
});

/**
 * The image, with its bars, on which a write's positions were measured. If the screen has another
 * image by now, they follow their controls into it.
 */
export const baseImageSchema = z.object({
  ...imageFields,
  headerPx: barHeightSchema,
  footerPx: barHeightSchema,
});

const editableFields = {
  ...imageFields,
  name: nameSchema,
  /** The name of the file that was imported last. */
  sourceName: createTextSchema(LIMITS.fileNameLength).nullable(),
  /** The paths of the imported files, such as "Cart/Empty.png". Each matches a later export. */
  sourcePaths: createListSchema(createTextSchema(MAX_SOURCE_PATH_LENGTH), MAX_SOURCE_PATH_COUNT),
  sectionId: idSchema.nullable(),
  headerPx: barHeightSchema,
  footerPx: barHeightSchema,
  /** The bar heights on an earlier image, from which the server derives the current ones. */
  barOrigin: z
    .object({ imageKey: mediaKeySchema, headerPx: barHeightSchema, footerPx: barHeightSchema })
    .nullable(),
  timerMs: timerMsSchema.nullable(),
  timerTargetId: idSchema.nullable(),
  isLoading: z.boolean(),
  /** Asks the user to check all hotspots, after a change of aspect ratio that was not analysed. */
  isResized: z.boolean(),
  /**
   * True from a change of `imageKey` until the hotspots and bars have followed their controls. An
   * undo or a restore, which positions them itself, passes the earlier value with the image.
   */
  isAnalyzing: z.boolean(),
  /** The keys of the suggested links and bars that are no longer offered on this screen. */
  dismissedSuggestions: createListSchema(createTextSchema(32), MAX_DISMISSED_SUGGESTION_COUNT),
};

export const screenSchema = projectRowSchema.extend({
  ...editableFields,
  ...screenImageSchema.shape,
  order: z.int(),
  /** Hex SHA-256 of the uploaded file, set by the server together with `placeholder`. */
  imageHash: z.string().nullable(),
  /** The name that the server took from the screen's title, in place of one such as "IMG_2041". */
  recognizedName: z.string().nullable(),
});
const screenFieldsSchema = z.object({ ...editableFields, ...moveFields }).partial();
const screenPatchSchema = screenFieldsSchema.extend({ baseImage: baseImageSchema.optional() });
const screenCreateSchema = screenFieldsSchema.extend({
  projectId: idSchema,
  imageKey: mediaKeySchema,
});

export type Screen = z.infer<typeof screenSchema>;
export type BaseImage = z.infer<typeof baseImageSchema>;
export type ScreenImage = z.infer<typeof screenImageSchema>;

export const screenEntity = defineEntity({
  schemas: { row: screenSchema, create: screenCreateSchema, patch: screenPatchSchema },
  defaults: {
    name: "Untitled",
    sourceName: null,
    sourcePaths: [],
    sectionId: null,
    placeholder: null,
    imageHash: null,
    headerPx: 0,
    footerPx: 0,
    barOrigin: null,
    timerMs: null,
    timerTargetId: null,
    isLoading: false,
    isResized: false,
    isAnalyzing: false,
    dismissedSuggestions: [],
    recognizedName: null,
  },
  references: {
    sectionId: { entity: "section", onPurge: "clear", isContainer: true },
    timerTargetId: { entity: "screen", onPurge: "clear" },
  },
  mergeGroups: {
    timer: ["timerMs", "timerTargetId"],
    image: ["imageKey", "width", "height", "isAnalyzing"],
  },
  scopeKind: "project",
  writePermission: "content.write",
  retention: "restore-window",
  maxRowCount: 2000,
});
