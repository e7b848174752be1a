import { randomUUID } from "node:crypto";
import type { Edit } from "@taptrail/protocol/edits";
import type { EnvironmentFields } from "@taptrail/protocol/entities/environment";
import { applyEditsRoute } from "@taptrail/protocol/routes/content";
import { SAMPLE_ENDPOINTS } from "./sample-endpoints";
import { loadSampleProject } from "./sample-project";
import type { SeedContext } from "./seed-context";

/** Production has no token, which shows how an undefined variable looks. */
const SAMPLE_ENVIRONMENTS: Omit<EnvironmentFields, "secretKeys">[] = [
  {
    name: "Development",
    variables: { base: "https://dev.frond.test/v1", token: "guest-token", locale: "en-GB" },
  },
  { name: "Production", variables: { base: "https://api.frond.test/v1", locale: "en-GB" } },
];

/** Adds endpoints, pins and two environments to the sample project. */
export async function seedSampleApi(context: SeedContext, projectId: string): Promise<void> {
  const sample = await loadSampleProject(context, projectId);
  const endpointEdits = SAMPLE_ENDPOINTS.flatMap(({ pins, ...fields }): Edit[] => {
    const endpointId = randomUUID();
    const pinEdits = pins.map(([screenName, hotspotName]): Edit => {
      const screenId = sample.getScreen(screenName).id;
      const hotspotId = hotspotName ? sample.getHotspot(screenName, hotspotName).id : null;
      return {
        op: "create",
        entity: "pin",
        id: randomUUID(),
        payload: { endpointId, screenId, hotspotId },
      };
    });
    return [
      { op: "create", entity: "endpoint", id: endpointId, payload: { ...fields, projectId } },
      ...pinEdits,
    ];
  });
  const environmentEdits = SAMPLE_ENVIRONMENTS.map((fields): Edit => ({
    op: "create",
    entity: "environment",
    id: randomUUID(),
    payload: { ...fields, projectId },
  }));
  await context.backend.call(applyEditsRoute, {
    params: { kind: "project", id: projectId },
    body: { edits: [...endpointEdits, ...environmentEdits] },
  });
}
