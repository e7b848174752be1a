import { randomUUID } from "node:crypto";
import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { defineEntityRoutes, getProjectRoute } from "@taptrail/protocol/routes/content";
import { PLANT_SHOP } from "./artwork/plant-shop/project";
import type { PlantShopScreenName } from "./artwork/plant-shop/theme";
import { normalizeRect } from "./artwork/screen-design";
import { TIDE_TIMES } from "./artwork/tide-times";
import type { SeedContext } from "./seed-context";
import { seedDesign } from "./seed-design";

/** A hotspot that has followed its button is within this fraction of its designed position. */
const POSITION_TOLERANCE = 0.005;

/** Creates a small, unfinished project inside a folder and returns its project id. */
export async function seedDraftProject(context: SeedContext): Promise<string> {
  const folder = await context.backend.call(defineEntityRoutes("folder").create, {
    body: { id: randomUUID(), orgId: context.orgId, name: "Explorations" },
  });
  return seedDesign(context, TIDE_TIMES, folder.id);
}

/** The rows of the sample project, by the names that they have in artwork/plant-shop. */
export interface SampleProject {
  getScreen(screenName: PlantShopScreenName): Screen;
  getHotspot(screenName: PlantShopScreenName, hotspotName: string): Hotspot;
}

export async function loadSampleProject(
  { backend }: SeedContext,
  projectId: string,
  projectDesign = PLANT_SHOP,
): Promise<SampleProject> {
  const { screens, hotspots } = await backend.call(getProjectRoute, { params: { id: projectId } });
  const designs = projectDesign.sections.flatMap((section) => section.screens);

  function getScreen(screenName: PlantShopScreenName): Screen {
    const screen = screens.find(({ name }) => name === screenName);
    if (!screen) throw new Error(`The sample project has no screen "${screenName}"`);
    return screen;
  }

  function getHotspot(screenName: PlantShopScreenName, hotspotName: string): Hotspot {
    const design = designs.find(({ name }) => name === screenName);
    const hotspotDesign = design?.hotspots[hotspotName];
    const rect = design && hotspotDesign && normalizeRect(hotspotDesign.rect, design);
    const { id } = getScreen(screenName);
    const hotspot = hotspots.find(
      ({ screenId, x, y }) =>
        screenId === id && rect && Math.hypot(x - rect.x, y - rect.y) < POSITION_TOLERANCE,
    );
    if (!hotspot) throw new Error(`Sample screen "${screenName}" has no hotspot "${hotspotName}"`);
    return hotspot;
  }

  return { getScreen, getHotspot };
}
