import { expect, test } from "vitest";
import {
  buildHotspot,
  buildScreen,
  commitToDocument,
  createProjectDocument,
} from "../../../../test/support/edits";
import { selectProjectView } from "../documents/project-view";
import { createPrototype } from "./prototype";

function createLinkedProject() {
  const emptyDocument = createProjectDocument();
  const target = buildScreen(emptyDocument.scope.id);
  const source = buildScreen(emptyDocument.scope.id, {
    sourceName: "client-secret.png",
    timerMs: 2000,
    timerTargetId: target.id,
  });
  const hotspot = buildHotspot(source.id, { targetId: target.id });
  return {
    source,
    target,
    hotspot,
    document: commitToDocument(emptyDocument, [source, target, hotspot]),
  };
}

test("a screen carries only what a player needs", () => {
  const { source, target, hotspot, document } = createLinkedProject();

  expect(createPrototype(selectProjectView(document)).screens[0]).toEqual({
    id: source.id,
    name: "Screen",
    sectionName: null,
    imageKey: source.payload.imageKey,
    width: 390,
    height: 844,
    placeholder: null,
    headerPx: 0,
    footerPx: 0,
    timer: { durationMs: 2000, targetId: target.id },
    isLoading: false,
    hotspots: [
      {
        id: hotspot.id,
        x: 0.1,
        y: 0.1,
        w: 0.5,
        h: 0.1,
        target: { type: "screen", screenId: target.id },
        transition: "push",
        durationMs: 300,
        keepScroll: false,
        isOverlay: false,
        isShared: false,
      },
    ],
  });
});

test("a deleted screen takes the links and timers to it out of play", () => {
  const { target, document } = createLinkedProject();

  const view = selectProjectView(
    commitToDocument(document, [{ op: "delete", entity: "screen", id: target.id }]),
  );

  expect(createPrototype(view).screens).toMatchObject([{ hotspots: [], timer: null }]);
});
