import { z } from "zod";
import { idSchema } from "../fields";
import { projectRowSchema } from "./row";

const editableFields = {
  hotspotId: idSchema.nullable(),
  /** Sorts the calls of one screen or hotspot, in ascending order. */
  sequence: z.int32().min(0),
};
const parentFields = { endpointId: idSchema, screenId: idSchema };

export const pinSchema = projectRowSchema.extend({ ...editableFields, ...parentFields });
export const pinPatchSchema = z.object(editableFields).partial();
export const pinCreateSchema = pinPatchSchema.extend(parentFields);

export type Pin = z.infer<typeof pinSchema>;
