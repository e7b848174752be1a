import type { Scope } from "@taptrail/protocol/changes";
import { eq } from "drizzle-orm";
import type { Executor } from "../database/connection";
import { orgs } from "../orgs/tables";
import { projects } from "./tables";

/** One version of one document, with the org that owns it. */
export interface DocumentHead {
  scope: Scope;
  orgId: string;
  version: number;
}

export async function findDocumentHead(
  executor: Executor,
  scope: Scope,
): Promise<DocumentHead | null> {
  const [head] =
    scope.kind === "org"
      ? await executor
          .select({ orgId: orgs.id, version: orgs.documentVersion })
          .from(orgs)
          .where(eq(orgs.id, scope.id))
      : await executor
          .select({ orgId: projects.orgId, version: projects.version })
          .from(projects)
          .where(eq(projects.id, scope.id));
  return head ? { scope, ...head } : null;
}
