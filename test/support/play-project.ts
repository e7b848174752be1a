import { randomUUID } from "node:crypto";
import type { TestMember } from "./accounts";
import { createProject, sendEdits } from "./content";
import { buildCreate, buildHotspot } from "./edits";
import { uploadImage } from "./images";

/**
 * Creates a project from screens by name; the first is the start screen. A screen has an `image`,
 * `hotspots` and other screen fields. A hotspot's `to` and a screen's `timerTo` name their target.
 */
export async function createPlayProject(member: TestMember, screensByName, projectName?: string) {
  const projectId = await createProject(member, projectName);
  const screenIds = Object.fromEntries(
    Object.keys(screensByName).map((name) => [name, randomUUID()]),
  );
  const screenEdits = [];
  const hotspotEdits = [];
  for (const [name, { image, hotspots = [], timerTo, ...fields }] of Object.entries(
    screensByName,
  )) {
    const screen = { projectId, name, timerTargetId: screenIds[timerTo], ...fields };
    screenEdits.push(
      buildCreate("screen", { ...(await uploadImage(member, image)), ...screen }, screenIds[name]),
    );
    for (const { to, ...hotspot } of hotspots)
      hotspotEdits.push(buildHotspot(screenIds[name], { targetId: screenIds[to], ...hotspot }));
  }
  await sendEdits(member, projectId, [...screenEdits, ...hotspotEdits]);
  return { projectId, screenIds, hotspotIds: hotspotEdits.map(({ id }) => id) };
}

export async function createShareLink(member: TestMember, projectId: string, password?: string) {
  return (await member.request("POST", "/share-links", { projectId, password })).body;
}
