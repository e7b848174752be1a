import type { z } from "zod";
import { endpointCreateSchema, endpointPatchSchema, endpointSchema } from "./endpoint";
import { environmentCreateSchema, environmentPatchSchema, environmentSchema } from "./environment";
import { folderCreateSchema, folderPatchSchema, folderSchema } from "./folder";
import { hotspotCreateSchema, hotspotPatchSchema, hotspotSchema } from "./hotspot";
import { pinCreateSchema, pinPatchSchema, pinSchema } from "./pin";
import { projectCreateSchema, projectPatchSchema, projectSchema } from "./project";
import { screenCreateSchema, screenPatchSchema, screenSchema } from "./screen";
import { sectionCreateSchema, sectionPatchSchema, sectionSchema } from "./section";
import { testCreateSchema, testPatchSchema, testSchema } from "./test";

/** Parents precede children, so this is also a valid insertion order. */
export const ENTITY_NAMES = [
  "folder",
  "project",
  "section",
  "screen",
  "hotspot",
  "test",
  "endpoint",
  "pin",
  "environment",
] as const;

export type EntityName = (typeof ENTITY_NAMES)[number];

const schemasByEntity = {
  folder: { row: folderSchema, create: folderCreateSchema, patch: folderPatchSchema },
  project: { row: projectSchema, create: projectCreateSchema, patch: projectPatchSchema },
  section: { row: sectionSchema, create: sectionCreateSchema, patch: sectionPatchSchema },
  screen: { row: screenSchema, create: screenCreateSchema, patch: screenPatchSchema },
  hotspot: { row: hotspotSchema, create: hotspotCreateSchema, patch: hotspotPatchSchema },
  test: { row: testSchema, create: testCreateSchema, patch: testPatchSchema },
  endpoint: { row: endpointSchema, create: endpointCreateSchema, patch: endpointPatchSchema },
  pin: { row: pinSchema, create: pinCreateSchema, patch: pinPatchSchema },
  environment: {
    row: environmentSchema,
    create: environmentCreateSchema,
    patch: environmentPatchSchema,
  },
};

type InferByEntity<Kind extends "row" | "create" | "patch"> = {
  [E in EntityName]: z.infer<(typeof schemasByEntity)[E][Kind]>;
};

export type Row<E extends EntityName = EntityName> = InferByEntity<"row">[E];
export type CreatePayload<E extends EntityName> = InferByEntity<"create">[E];
export type Patch<E extends EntityName> = InferByEntity<"patch">[E];

interface EntitySchemas<E extends EntityName> {
  row: z.ZodType<Row<E>>;
  create: z.ZodType<CreatePayload<E>, CreatePayload<E>>;
  patch: z.ZodType<Patch<E>, Patch<E>>;
}

export const ENTITY_SCHEMAS: { [E in EntityName]: EntitySchemas<E> } = schemasByEntity;
