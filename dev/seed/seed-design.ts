import { randomUUID } from "node:crypto";
import type { Edit } from "@taptrail/protocol/edits";
import { LIMITS } from "@taptrail/protocol/limits";
import { applyEditsRoute } from "@taptrail/protocol/routes/content";
import { uploadMediaRoute } from "@taptrail/protocol/routes/media";
import { PIXELS_PER_POINT, renderScreen } from "./artwork/render-screen";
import { normalizeRect, type ProjectDesign, type ScreenDesign } from "./artwork/screen-design";
import type { SeedContext } from "./seed-context";

/** Returns the same random id for each call with the same `name`. */
type GetId = (name: string) => string;

function createIdRegistry(): GetId {
  const ids: Record<string, string> = {};
  return (name) => (ids[name] ??= randomUUID());
}

export async function uploadScreen(
  { backend, orgId }: SeedContext,
  screen: ScreenDesign,
  imageKey: string,
): Promise<void> {
  const form = new FormData();
  form.append("orgId", orgId);
  form.append("key", imageKey);
  form.append("file", new Blob([new Uint8Array(await renderScreen(screen))]), `${screen.name}.png`);
  await backend.call(uploadMediaRoute, {}, { rawBody: form, timeoutMs: 120_000 });
}

function buildScreenEdits(
  screen: ScreenDesign,
  parents: { projectId: string; sectionId: string },
  getId: GetId,
): Edit[] {
  const { name, headerHeight = 0, footerHeight = 0, loadingTarget } = screen;
  const screenId = getId(name);
  const payload = {
    ...parents,
    name,
    sourceName: `${name}@${PIXELS_PER_POINT}x.png`,
    imageKey: getId(`${name} image`),
    headerPx: headerHeight * PIXELS_PER_POINT,
    footerPx: footerHeight * PIXELS_PER_POINT,
    ...(loadingTarget && {
      isLoading: true,
      timerMs: LIMITS.timerMs.loadingDefault,
      timerTargetId: getId(loadingTarget),
    }),
  };
  const hotspotEdits = Object.entries(screen.hotspots).map(
    ([hotspotName, { rect, target, isShared, ...linkOptions }]): Edit => ({
      op: "create",
      entity: "hotspot",
      id: randomUUID(),
      payload: {
        ...normalizeRect(rect, screen),
        ...linkOptions,
        ...(target && { targetId: getId(target) }),
        ...(isShared && { sharedId: getId(hotspotName), anchor: "bottom" }),
        screenId,
      },
    }),
  );
  return [{ op: "create", entity: "screen", id: screenId, payload }, ...hotspotEdits];
}

/** Renders and uploads the screens of `design`, creates its project and returns the project's id. */
export async function seedDesign(
  context: SeedContext,
  design: ProjectDesign,
  folderId: string | null,
): Promise<string> {
  const projectId = randomUUID();
  const getId = createIdRegistry();
  const screens = design.sections.flatMap((section) => section.screens);
  await Promise.all(
    screens.map((screen) => uploadScreen(context, screen, getId(`${screen.name} image`))),
  );

  const project = { orgId: context.orgId, name: design.name, folderId };
  const edits: Edit[] = [{ op: "create", entity: "project", id: projectId, payload: project }];
  for (const { name, screens: sectionScreens } of design.sections) {
    const sectionId = randomUUID();
    edits.push(
      { op: "create", entity: "section", id: sectionId, payload: { projectId, name } },
      ...sectionScreens.flatMap((screen) =>
        buildScreenEdits(screen, { projectId, sectionId }, getId),
      ),
    );
  }
  await context.backend.call(applyEditsRoute, {
    params: { kind: "project", id: projectId },
    body: { edits },
  });
  return projectId;
}
