import type { Tables } from "@taptrail/core/documents/document";
import type { EntityName } from "@taptrail/protocol/entities/registry";

export interface ActivityObject {
  objectType: Exclude<EntityName, "hotspot" | "pin">;
  objectId: string;
}

/** The object that the feed shows for a row: a hotspot's screen, a pin's endpoint, or the row. */
export function getActivityObject(tables: Tables, entity: EntityName, id: string): ActivityObject {
  if (entity === "hotspot")
    return { objectType: "screen", objectId: tables.hotspot.get(id)?.screenId ?? id };
  if (entity === "pin")
    return { objectType: "endpoint", objectId: tables.pin.get(id)?.endpointId ?? id };
  return { objectType: entity, objectId: id };
}
