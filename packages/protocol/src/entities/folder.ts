import { z } from "zod";
import { idSchema, nameSchema } from "../fields";
import { rowSchema } from "./row";

const editableFields = { name: nameSchema, parentId: idSchema.nullable() };

export const folderSchema = rowSchema.extend({ ...editableFields, orgId: idSchema });
export const folderPatchSchema = z.object(editableFields).partial();
export const folderCreateSchema = folderPatchSchema.extend({ orgId: idSchema, name: nameSchema });

export type Folder = z.infer<typeof folderSchema>;
