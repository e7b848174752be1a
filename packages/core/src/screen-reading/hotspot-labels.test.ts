import { EMPTY_READING } from "@taptrail/protocol/screen-reading";
import { expect, test } from "vitest";
import { createEditorProject } from "../../../../test/support/editor-scene";
import { createPrototype } from "../play/prototype";
import { findLabelChanges, listRepositionedHotspots } from "./hotspot-labels";

const project = createEditorProject([[0, 0, 100, 50]]);
const { tables, screens } = project.view;
const readings = new Map([[screens[0].imageKey, EMPTY_READING]]);
const flaggedHotspot = {
  ...project.listHotspots()[0],
  targetType: "back",
  label: "Subscribe",
  needsCheck: true,
};
const confirmedHotspot = { ...flaggedHotspot, needsCheck: false };

test("a hotspot that needs a check keeps the label of its lost control", () => {
  expect(findLabelChanges(tables, [flaggedHotspot], readings).size).toBe(0);
});

test("a hotspot is labelled from the new image once it is confirmed", () => {
  const write = { entity: "hotspot", before: flaggedHotspot, after: confirmedHotspot };
  const hotspots = listRepositionedHotspots(tables, [write]);
  expect([...findLabelChanges(tables, hotspots, readings)]).toEqual([[flaggedHotspot.id, null]]);
});

test("a prototype omits the label of a lost control", () => {
  const hotspotsByScreenId = new Map([[screens[0].id, [flaggedHotspot, confirmedHotspot]]]);
  const [{ hotspots }] = createPrototype({ ...project.view, hotspotsByScreenId }).screens;
  expect(hotspots.map(({ label }) => label)).toEqual([undefined, "Subscribe"]);
});
