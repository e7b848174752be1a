import { randomUUID } from "node:crypto";
import { checkPrototype } from "@taptrail/core/flow/check";
import { TARGET_TYPES, TRIGGERS } from "@taptrail/protocol/interactions";
import { TRANSITIONS } from "@taptrail/protocol/transitions";
import { readProject } from "@taptrail/server/content/read-document";
import { expect, test } from "vitest";
import { seedSampleHistory } from "../../dev/seed/sample-history";
import { loadSampleProject } from "../../dev/seed/sample-project";
import { FIRST_ROUND, SECOND_ROUND } from "../../dev/seed/sample-sessions";
import { seedSampleRound } from "../../dev/seed/sample-test";
import { createAdmin } from "../support/accounts";
import { fetchProject } from "../support/content";
import { useTestServer } from "../support/use-test-server";
import { fetchVersion, listVersions } from "../support/versions";

const server = await useTestServer();
const admin = await createAdmin(server);
const context = { server: server.context, backend: admin.backend, orgId: admin.orgId };
const firstRoundId = randomUUID();
const projectId = await seedSampleHistory(context, (draftProjectId) =>
  seedSampleRound(context, FIRST_ROUND, { id: firstRoundId, projectId: draftProjectId }),
);
const secondRoundId = randomUUID();
await seedSampleRound(context, SECOND_ROUND, { id: secondRoundId, projectId, firstRoundId });

test("the sample project uses every transition", async () => {
  const { hotspots } = await fetchProject(admin, projectId);
  const screenLinks = hotspots.filter((hotspot) => hotspot.targetType === "screen");

  expect(new Set(screenLinks.map((hotspot) => hotspot.transition))).toEqual(new Set(TRANSITIONS));
});

test.each([
  ["trigger", TRIGGERS],
  ["targetType", TARGET_TYPES],
  ["overlayKind", ["dialog", "sheet", "drawer-right", "menu", "toast", "full"]],
  ["keepInView", [true, false]],
])("the sample project shows each %s", async (field, expectedValues) => {
  const { hotspots } = await fetchProject(admin, projectId);

  expect(new Set(hotspots.map((hotspot) => hotspot[field]))).toEqual(new Set(expectedValues));
});

test("the sample project passes the Prototype check", async () => {
  const view = await readProject(server.context, projectId, {
    userId: admin.user.id,
    permission: "content.read",
  });

  expect(checkPrototype(view)).toEqual([]);
});

test("the sample history has a version from before a hotspot followed its button", async () => {
  const hotspot = (await loadSampleProject(context, projectId)).getHotspot("Basket", "Check out");
  const [version] = await listVersions(admin, projectId);
  const { hotspots } = await fetchVersion(admin, version.id);

  expect(hotspots.find(({ id }) => id === hotspot.id).y).toBeLessThan(hotspot.y - 0.1);
});

test.each([
  [1, firstRoundId, [{ "gave-up": 1, left: 1, elsewhere: 1 }]],
  [
    2,
    secondRoundId,
    [
      { direct: 2, indirect: 8, "gave-up": 1, left: 1 },
      { direct: 5, indirect: 2, "gave-up": 3, elsewhere: 1 },
    ],
  ],
])("round %i of the sample study has its scripted outcomes", async (_, testId, expectedCounts) => {
  const { tasks } = (await admin.request("GET", `/tests/${testId}/results`)).body;

  expect(tasks.map((task) => task.outcomeCounts)).toMatchObject(expectedCounts);
});

test("a sample hotspot is found by name", async () => {
  const sample = await loadSampleProject(context, projectId);

  expect(sample.getHotspot("Monstera", "Add to basket")).toMatchObject({
    targetId: sample.getScreen("Added to basket").id,
    isOverlay: true,
  });
});
