import { randomUUID } from "node:crypto";
import { listLiveRows } from "@taptrail/core/documents/document";
import { TRANSITIONS } from "@taptrail/protocol/transitions";
import { buildCreate, buildHotspot, buildScreen, buildUpdate } from "./edits";
import type { Random } from "./random";

const SHARED_IDS = [null, randomUUID(), randomUUID()];

/** A valid edit of the project `document`. */
export function generateEdit({ scope, tables }, { pickItem, nextInteger }: Random) {
  const projectId = scope.id;
  const pickRow = (entity) => pickItem(listLiveRows(tables[entity]));
  const [screen, otherScreen, section, hotspot, endpoint] = [
    "screen",
    "screen",
    "section",
    "hotspot",
    "endpoint",
  ].map(pickRow);
  const name = `Name ${nextInteger(0, 9999)}`;
  const rect = { x: nextInteger(0, 80) / 100, y: nextInteger(0, 94) / 100, w: 0.2, h: 0.05 };
  const size = { width: pickItem([390, 780, 1170]), height: nextInteger(800, 4000) };
  const entity = pickItem(["section", "screen", "hotspot", "endpoint", "pin"]);
  const anyRow = pickItem([...tables[entity].values()]);
  const candidates = [
    buildScreen(projectId, { name, ...size, sectionId: section?.id ?? null }),
    buildCreate("section", { projectId, name }),
    buildCreate("endpoint", { projectId, method: "GET", path: name }),
    buildUpdate("project", projectId, { name, startScreenId: screen?.id ?? null }),
    anyRow && { op: anyRow.deletedAt ? "restore" : "delete", entity, id: anyRow.id },
    section &&
      buildUpdate("section", section.id, { afterId: pickItem([null, pickRow("section").id]) }),
    screen && { op: "delete", entity: "screen", id: screen.id },
    screen && buildUpdate("screen", screen.id, { name, footerPx: nextInteger(0, 200) }),
    screen &&
      buildUpdate("screen", screen.id, {
        afterId: pickItem([null, otherScreen.id]),
        sectionId: section?.id ?? null,
      }),
    screen && buildUpdate("screen", screen.id, { timerMs: 2000, timerTargetId: otherScreen.id }),
    screen && buildUpdate("screen", screen.id, { imageKey: randomUUID(), ...size }),
    screen &&
      buildHotspot(screen.id, {
        ...rect,
        targetId: otherScreen.id,
        sharedId: pickItem(SHARED_IDS),
        anchor: pickItem(["top", "bottom"]),
      }),
    screen && endpoint && buildCreate("pin", { endpointId: endpoint.id, screenId: screen.id }),
    hotspot && buildUpdate("hotspot", hotspot.id, rect),
    hotspot &&
      buildUpdate(
        "hotspot",
        hotspot.id,
        pickItem([
          { targetType: "back" },
          { transition: pickItem(TRANSITIONS) },
          { sharedId: null },
        ]),
      ),
  ];
  return pickItem(candidates.filter(Boolean));
}
