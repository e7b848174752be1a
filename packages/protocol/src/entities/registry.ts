import type { z } from "zod";
import { ENTITY_NAMES, type EntityDescriptor, type EntityName, type Reference } from "./descriptor";
import { endpointEntity } from "./endpoint";
import { environmentEntity } from "./environment";
import { folderEntity } from "./folder";
import { hotspotEntity } from "./hotspot";
import { pinEntity } from "./pin";
import { projectEntity } from "./project";
import { screenEntity } from "./screen";
import { sectionEntity } from "./section";
import { testEntity } from "./test";

export { ENTITY_NAMES, type EntityName };

const descriptors = {
  folder: folderEntity,
  project: projectEntity,
  section: sectionEntity,
  screen: screenEntity,
  hotspot: hotspotEntity,
  test: testEntity,
  endpoint: endpointEntity,
  pin: pinEntity,
  environment: environmentEntity,
};

type InferByEntity<Kind extends "row" | "create" | "patch"> = {
  [E in EntityName]: z.infer<(typeof descriptors)[E]["schemas"][Kind]>;
};

export type Row<E extends EntityName = EntityName> = InferByEntity<"row">[E];
export type CreatePayload<E extends EntityName> = InferByEntity<"create">[E];
export type Patch<E extends EntityName> = InferByEntity<"patch">[E];
export type Defaults<E extends EntityName> = (typeof descriptors)[E]["defaults"];

export const ENTITIES: {
  [E in EntityName]: EntityDescriptor<Row<E>, CreatePayload<E>, Patch<E>, Defaults<E>>;
} = descriptors;

export interface FieldReference extends Reference {
  field: string;
}

export function listReferences(entity: EntityName): FieldReference[] {
  const references: Record<string, Reference> = ENTITIES[entity].references;
  return Object.entries(references).map(([field, reference]) => ({ ...reference, field }));
}

/** The id in the `field` of a row or a create's payload, or null when it has none. */
export function getReferencedId(values: Record<string, unknown>, field: string): string | null {
  const id = values[field];
  return typeof id === "string" ? id : null;
}
