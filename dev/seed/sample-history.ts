import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import type { Edit } from "@taptrail/protocol/edits";
import { applyEditsRoute, getProjectRoute } from "@taptrail/protocol/routes/content";
import { createVersionRoute } from "@taptrail/protocol/routes/versions";
import { PLANT_SHOP_FIRST_DRAFT, REVISED_SCREENS } from "./artwork/plant-shop/first-draft";
import { seedSampleComments } from "./sample-comments";
import type { SeedContext } from "./seed-context";
import { seedDesign, uploadScreen } from "./seed-design";

const ANALYSIS_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

async function saveVersion(
  { backend }: SeedContext,
  projectId: string,
  name: string,
): Promise<void> {
  await backend.call(createVersionRoute, { body: { id: randomUUID(), projectId, name } });
}

async function updateImages(context: SeedContext, id: string): Promise<void> {
  const { screens } = await context.backend.call(getProjectRoute, { params: { id } });
  const edits: Edit[] = [];
  for (const screen of screens) {
    const design = REVISED_SCREENS.find(({ name }) => name === screen.name);
    if (!design) continue;
    const imageKey = randomUUID();
    await uploadScreen(context, design, imageKey);
    edits.push({ op: "update", entity: "screen", id: screen.id, payload: { imageKey } });
  }
  await context.backend.call(applyEditsRoute, { params: { kind: "project", id }, body: { edits } });
}

async function waitForAnalysis({ backend }: SeedContext, id: string): Promise<void> {
  const deadline = Date.now() + ANALYSIS_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const { screens } = await backend.call(getProjectRoute, { params: { id } });
    if (!screens.some((screen) => screen.isAnalyzing)) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Project ${id} is still being analysed after ${ANALYSIS_TIMEOUT_MS} ms`);
}

/**
 * Creates the plant shop from its first draft and a second export, in which the hotspots follow
 * their buttons, and the comments their spots. `onFirstDraft` runs between the two. Returns its
 * project id.
 */
export async function seedSampleHistory(
  context: SeedContext,
  onFirstDraft?: (projectId: string) => Promise<void>,
): Promise<string> {
  const projectId = await seedDesign(context, PLANT_SHOP_FIRST_DRAFT, null);
  await saveVersion(context, projectId, "First review");
  await seedSampleComments(context, projectId);
  await onFirstDraft?.(projectId);
  await updateImages(context, projectId);
  await waitForAnalysis(context, projectId);
  return projectId;
}
