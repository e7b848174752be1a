import { buildUpdateEdits } from "@taptrail/core/editor/hotspot-edits";
import { listIds } from "@taptrail/core/editor/scene";
import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import type { Patch } from "@taptrail/protocol/entities/registry";
import type { Screen } from "@taptrail/protocol/entities/screen";
import type { FieldSource } from "@/features/drafts/draft-field";

export function createScreenSource<Value>(
  { id }: Screen,
  field: keyof Screen,
  selectValue: (screen: Screen) => Value,
  buildPatch: (value: Value) => Patch<"screen">,
): FieldSource<Value> {
  return {
    key: `screen/${id}/${field}`,
    selectValue(tables) {
      const screen = tables.screen.get(id);
      return screen && selectValue(screen);
    },
    buildEdits: (value) => [{ op: "update", entity: "screen", id, payload: buildPatch(value) }],
  };
}

/** The value that all of `hotspots` have in common. An edit writes it to each of them. */
export function createHotspotSource<Value>(
  hotspots: readonly Hotspot[],
  field: keyof Hotspot,
  selectValue: (hotspot: Hotspot) => Value,
  buildPatch: (value: Value) => Patch<"hotspot">,
): FieldSource<Value> {
  return {
    key: `hotspot/${listIds(hotspots).sort().join()}/${field}`,
    selectValue(tables) {
      const values = hotspots.map((hotspot) =>
        selectValue(tables.hotspot.get(hotspot.id) ?? hotspot),
      );
      return new Set(values).size === 1 ? values[0] : undefined;
    },
    buildEdits: (value) => buildUpdateEdits(hotspots, buildPatch(value)),
  };
}
