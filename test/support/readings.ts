import { selectProjectView } from "@taptrail/core/documents/project-view";
import { commitEdits } from "@taptrail/core/edits/commit";
import { writeLabels } from "@taptrail/core/screen-reading/hotspot-labels";
import { EMPTY_READING } from "@taptrail/protocol/screen-reading";
import {
  buildHotspot,
  buildScreen,
  commitToDocument,
  createProjectDocument,
  TEST_TIMESTAMP,
} from "./edits";

const PLAIN = { color: [110, 110, 110], background: [255, 255, 255], inkArea: 200 };

export function buildPhrase(text: string, { x = 0.3, y = 0.5, h = 0.02, ...appearance } = {}) {
  const rect = { x, y, w: 0.1, h };
  return { ...rect, text, control: { ...rect, ...PLAIN, ...appearance } };
}

/** Three tabs, of which the one at `selectedIndex` has `emphasis`. */
export function buildTabs(selectedIndex: number, emphasis: object = { color: [0, 90, 220] }) {
  return [0, 1, 2].map((index) => ({
    x: index / 3,
    y: 0.9,
    w: 1 / 3,
    h: 0.06,
    ...PLAIN,
    ...(index === selectedIndex && emphasis),
  }));
}

/** A project with one screen for each entry of `readingsByName`. */
export function createReadProject(readingsByName: Record<string, object>, screenFields = {}) {
  let document = createProjectDocument();
  const readings = new Map();
  const ids: Record<string, string> = {};
  for (const [name, reading] of Object.entries(readingsByName)) {
    const edit = buildScreen(document.scope.id, { name, ...screenFields });
    readings.set(edit.payload.imageKey, { ...EMPTY_READING, ...reading });
    ids[name] = edit.id;
    document = commitToDocument(document, [edit]);
  }
  return {
    ids,
    readings,
    getView: () => selectProjectView(document)!,
    commit(edits) {
      document = commitToDocument(document, edits);
    },
  };
}

/** The screens Basket and Delivery. Each of `hotspots` is on Basket, has `label`, and may have a `to`. */
export function createLabeledView(label: string, hotspots: { to?: "Delivery" }[]) {
  const document = createProjectDocument();
  const basket = buildScreen(document.scope.id, { name: "Basket" });
  const delivery = buildScreen(document.scope.id, { name: "Delivery" });
  const edits = hotspots.map(({ to }) => buildHotspot(basket.id, { targetId: to && delivery.id }));
  const commit = commitEdits(document, [basket, delivery, ...edits], {
    timestamp: TEST_TIMESTAMP,
    folders: new Map(),
    writeRows: (batch) => writeLabels(batch, new Map(edits.map(({ id }) => [id, label]))),
  });
  return selectProjectView(commit.document)!;
}
