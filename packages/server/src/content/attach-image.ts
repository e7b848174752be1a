import { requestAnalysis } from "@taptrail/core/edits/following";
import { and, eq, isNull, sql } from "drizzle-orm";
import type { ServerContext } from "../context";
import { hotspots, projects, screens } from "./tables";
import { writeDocument } from "./write-document";

/** Uploads finish in any order, so an image can arrive after the one that replaced it. */
async function repeatAnalyses(
  context: ServerContext,
  orgId: string,
  originKey: string,
): Promise<void> {
  const dependentScreens = await context.database
    .selectDistinct({ projectId: hotspots.projectId, screenId: hotspots.screenId })
    .from(hotspots)
    .innerJoin(projects, eq(projects.id, hotspots.projectId))
    .where(and(sql`${hotspots.origin} ->> 'imageKey' = ${originKey}`, eq(projects.orgId, orgId)));
  for (const { projectId, screenId } of dependentScreens) {
    await writeDocument(context, {
      scope: { kind: "project", id: projectId },
      author: null,
      plan: () => ({ edits: [], writeRows: (batch) => requestAnalysis(batch, screenId) }),
    });
  }
}

/** Completes the screens that were created before the image `imageKey` arrived. Idempotent. */
export async function attachImage(
  context: ServerContext,
  orgId: string,
  imageKey: string,
): Promise<void> {
  const waitingProjects = await context.database
    .selectDistinct({ id: projects.id })
    .from(screens)
    .innerJoin(projects, eq(projects.id, screens.projectId))
    .where(
      and(eq(screens.imageKey, imageKey), isNull(screens.placeholder), eq(projects.orgId, orgId)),
    );
  for (const { id } of waitingProjects) {
    await writeDocument(context, {
      scope: { kind: "project", id },
      author: null,
      plan: () => ({ edits: [], imageKeys: [imageKey] }),
    });
  }
  await repeatAnalyses(context, orgId, imageKey);
}
