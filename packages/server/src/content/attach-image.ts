import { and, eq, isNull } from "drizzle-orm";
import type { ServerContext } from "../context";
import { projects, screens } from "./tables";
import { writeDocument } from "./write-document";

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
}
