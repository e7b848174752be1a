import { idSchema } from "../fields";
import * as z from "../zod";
import { defineEntity } from "./descriptor";
import { projectRowSchema } from "./row";

const editableFields = {
  hotspotId: idSchema.nullable(),
  /** Sorts the calls of one screen or hotspot, in ascending order. */
  sequence: z.int32().min(0),
};
const parentFields = { endpointId: idSchema, screenId: idSchema };

export const pinSchema = projectRowSchema.extend({ ...editableFields, ...parentFields });
const pinPatchSchema = z.object(editableFields).partial();
const pinCreateSchema = pinPatchSchema.extend(parentFields);

export type Pin = z.infer<typeof pinSchema>;

export const pinEntity = defineEntity({
  schemas: { row: pinSchema, create: pinCreateSchema, patch: pinPatchSchema },
  defaults: { hotspotId: null },
  references: {
    endpointId: { entity: "endpoint", onPurge: "delete", isContainer: true },
    screenId: { entity: "screen", onPurge: "delete", isContainer: true },
    hotspotId: { entity: "hotspot", onPurge: "delete", isContainer: true },
  },
  mergeGroups: {},
  scopeKind: "project",
  writePermission: "content.write",
  retention: "restore-window",
  maxRowCount: 20_000,
});
