import type { CreateEdit, Edit } from "@taptrail/protocol/edits";
import { hotspotCreateSchema, type Hotspot } from "@taptrail/protocol/entities/hotspot";
import type { CreatePayload, Patch } from "@taptrail/protocol/entities/registry";
import { pickRect } from "../geometry/rect-math";

/** A user positions a pasted or shared copy, so it does not follow from its original's image. */
const positionedHotspotSchema = hotspotCreateSchema.omit({ needsCheck: true, origin: true });

/** `fields` can be a whole row: the schema strips what a create does not take. */
export function buildCreateEdit(
  id: string,
  fields: CreatePayload<"hotspot">,
): CreateEdit<"hotspot"> {
  return { op: "create", entity: "hotspot", id, payload: positionedHotspotSchema.parse(fields) };
}

export function buildUpdateEdits(hotspots: readonly Hotspot[], payload: Patch<"hotspot">): Edit[] {
  return hotspots.map(({ id }) => ({ op: "update", entity: "hotspot", id, payload }));
}

/** Stores the rectangle that each of `hotspots` carries. */
export function buildRectEdits(hotspots: readonly Hotspot[]): Edit[] {
  return hotspots.flatMap((hotspot) => buildUpdateEdits([hotspot], pickRect(hotspot)));
}

/** Confirms the current position of `hotspots`, whose controls were not found in a new image. */
export function buildKeepEdits(hotspots: readonly Hotspot[]): Edit[] {
  return buildUpdateEdits(hotspots, { needsCheck: false });
}

export function buildDeleteEdits(hotspots: readonly Hotspot[]): Edit[] {
  return hotspots.map(({ id }) => ({ op: "delete", entity: "hotspot", id }));
}
