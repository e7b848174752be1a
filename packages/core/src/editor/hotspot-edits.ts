import type { CreateEdit, Edit } from "@taptrail/protocol/edits";
import { hotspotCreateSchema, type Hotspot } from "@taptrail/protocol/entities/hotspot";
import type { CreatePayload, Patch } from "@taptrail/protocol/entities/registry";
import { pickRect } from "../geometry/rect-math";

/** `fields` can be a whole row: the schema strips what a create does not take. */
export function buildCreateEdit(
  id: string,
  fields: CreatePayload<"hotspot">,
): CreateEdit<"hotspot"> {
  return { op: "create", entity: "hotspot", id, payload: hotspotCreateSchema.parse(fields) };
}

export function buildUpdateEdits(hotspots: readonly Hotspot[], payload: Patch<"hotspot">): Edit[] {
  return hotspots.map(({ id }) => ({ op: "update", entity: "hotspot", id, payload }));
}

/** Stores the rectangle that each of `hotspots` carries. */
export function buildRectEdits(hotspots: readonly Hotspot[]): Edit[] {
  return hotspots.flatMap((hotspot) => buildUpdateEdits([hotspot], pickRect(hotspot)));
}

export function buildDeleteEdits(hotspots: readonly Hotspot[]): Edit[] {
  return hotspots.map(({ id }) => ({ op: "delete", entity: "hotspot", id }));
}
