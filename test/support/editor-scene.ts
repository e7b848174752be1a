import { selectProjectView } from "@taptrail/core/documents/project-view";
import type { Scene } from "@taptrail/core/editor/scene";
import { buildHotspot, buildScreen, commitToDocument, createProjectDocument } from "./edits";

const IMAGE_SIZE = { width: 400, height: 800 };

/** In image pixels. */
export type PixelBox = [left: number, top: number, width: number, height: number];

export function toRect([left, top, width, height]: PixelBox, image = IMAGE_SIZE) {
  return {
    x: left / image.width,
    y: top / image.height,
    w: width / image.width,
    h: height / image.height,
  };
}

export function toPixelBox({ x, y, w, h }, { width, height } = IMAGE_SIZE) {
  return [x * width, y * height, w * width, h * height].map(Math.round);
}

/** A project whose first screen has a hotspot on each of `boxes`. */
export function createEditorProject(boxes: PixelBox[], screenFields: object[] = [{}]) {
  let document = createProjectDocument();
  const screenEdits = screenFields.map((fields) =>
    buildScreen(document.scope.id, { ...IMAGE_SIZE, ...fields }),
  );
  const project = {
    get view() {
      return selectProjectView(document)!;
    },
    applyEdits(edits) {
      document = commitToDocument(document, edits);
    },
    listHotspots: (screenIndex = 0) =>
      project.view.hotspotsByScreenId.get(screenEdits[screenIndex].id)!,
    /** Each screen's hotspots. */
    listPixelBoxes: () =>
      project.view.screens.map((screen) =>
        project.view.hotspotsByScreenId.get(screen.id)!.map((rect) => toPixelBox(rect, screen)),
      ),
  };
  const [{ id, payload }] = screenEdits;
  project.applyEdits([
    ...screenEdits,
    ...boxes.map((box) => buildHotspot(id, toRect(box, payload))),
  ]);
  return project;
}

/** The project's first screen, framed so that canvas points equal image pixels. */
export function createScene(project, overrides: Partial<Scene> = {}): Scene {
  const [screen] = project.view.screens;
  const { width, height } = screen;
  return {
    screen,
    hotspots: project.listHotspots(),
    selection: [],
    elements: [],
    frame: { left: 0, top: 0, width, height },
    layout: {
      canvas: { width: 600, height: 900 },
      obscuredHeight: 0,
      image: { width, height },
      viewport: IMAGE_SIZE,
    },
    tool: "draw",
    isTouch: false,
    isReadOnly: false,
    ...overrides,
  };
}
