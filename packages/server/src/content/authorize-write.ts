import type { Scope } from "@taptrail/protocol/changes";
import { ENTITIES, type EntityName } from "@taptrail/protocol/entities/registry";
import { ApiError } from "@taptrail/protocol/errors";
import { hasPermission } from "@taptrail/protocol/roles";
import type { ServerContext } from "../context";
import { authorizeAnyOrg, authorizeOrg } from "../orgs/access";
import type { Author } from "./author";
import { findDocumentHead } from "./document-head";
import { writeDocument } from "./write-document";

/**
 * Refuses an author who may write none of `entities` in `scope`, before the edits are read.
 * `writeDocument` checks the edits' own permissions later, under the document's lock.
 */
export async function authorizeWrite(
  context: ServerContext,
  scope: Scope,
  author: Author,
  entities: readonly EntityName[],
): Promise<void> {
  const { database } = context;
  const reader = { userId: author.userId, permission: "content.read" } as const;
  const head = await findDocumentHead(database, scope);
  // Only the body names the org of a new project.
  if (!head) return authorizeAnyOrg(database, reader);
  const role = await authorizeOrg(database, { orgId: head.orgId, ...reader });
  const permissions = entities.map((entity) => ENTITIES[entity].writePermission);
  if (permissions.some((permission) => hasPermission(role, permission))) return;

  // Stores and throws the refusal, unless the request repeats one that was committed earlier.
  await writeDocument(context, {
    scope,
    author,
    permissions,
    plan() {
      throw new ApiError("unavailable", "Your role has just changed. Try again.");
    },
  });
}
