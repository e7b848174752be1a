import { idSchema, nameSchema, timestampSchema } from "../fields";
import { VIEWPORT_KINDS } from "../viewports";
import * as z from "../zod";
import { defineEntity } from "./descriptor";
import { rowSchema } from "./row";
import { screenImageSchema } from "./screen";

const editableFields = {
  name: nameSchema,
  folderId: idSchema.nullable(),
  startScreenId: idSchema.nullable(),
  /** Null infers the viewport from the first screens. */
  viewport: z.enum(VIEWPORT_KINDS, "Choose phone, tablet or desktop").nullable(),
};

export const projectSchema = rowSchema.extend({
  ...editableFields,
  orgId: idSchema,
  /** Start screens that were deleted, oldest first. Choosing a start screen empties it. */
  deletedStartScreenIds: z.array(idSchema),
  updatedAt: timestampSchema,
  screenCount: z.int(),
  /** Up to three images for the project card, the start screen's first. */
  coverImages: z.array(screenImageSchema),
});
const optionalFieldsSchema = z.object(editableFields).partial();
const projectPatchSchema = optionalFieldsSchema.extend({
  /** Marks the edits of its batch as the restore of a version. It is not stored. */
  restoredVersionId: idSchema.optional(),
});
const projectCreateSchema = optionalFieldsSchema.extend({ orgId: idSchema, name: nameSchema });

export type Project = z.infer<typeof projectSchema>;

export const projectEntity = defineEntity({
  schemas: { row: projectSchema, create: projectCreateSchema, patch: projectPatchSchema },
  defaults: {
    folderId: null,
    startScreenId: null,
    deletedStartScreenIds: [],
    viewport: null,
    screenCount: 0,
    coverImages: [],
  },
  references: {
    folderId: { entity: "folder", onPurge: "keep" },
    startScreenId: { entity: "screen", onPurge: "clear" },
  },
  mergeGroups: {},
  scopeKind: "project",
  writePermission: "content.write",
  retention: "restore-window",
  maxRowCount: 1,
});
