import { hideDocumentSecrets } from "@taptrail/core/api-docs/secrets/hide-secrets";
import type { ContentDocument } from "@taptrail/core/documents/document";
import { selectProjectView, type ProjectView } from "@taptrail/core/documents/project-view";
import type { Scope } from "@taptrail/protocol/changes";
import { ApiError } from "@taptrail/protocol/errors";
import { hasPermission, type Permission } from "@taptrail/protocol/roles";
import { createSingleFlight } from "../concurrency/single-flight";
import type { ServerContext } from "../context";
import { runTransaction } from "../database/connection";
import { authorizeOrg } from "../orgs/access";
import { findDocumentHead, type DocumentHead } from "./document-head";

export interface Reader {
  userId: string;
  permission: Permission;
}

function createNotFoundError({ kind }: Scope): ApiError {
  return new ApiError(
    "not_found",
    `This ${kind === "org" ? "organisation" : "project"} no longer exists`,
  );
}

const shareLoad = createSingleFlight<ContentDocument>();

async function loadDocument(
  { database, documentCache }: ServerContext,
  head: DocumentHead,
): Promise<ContentDocument> {
  const cachedDocument = documentCache.find(head);
  if (cachedDocument) return cachedDocument;
  const loadKey = `${head.orgId}/${head.scope.kind}/${head.scope.id}/${head.version}`;
  return shareLoad(loadKey, () =>
    runTransaction(
      database,
      async (transaction) => {
        const snapshotHead = await findDocumentHead(transaction, head.scope);
        if (!snapshotHead) throw createNotFoundError(head.scope);
        return documentCache.load(transaction, snapshotHead);
      },
      "snapshot",
    ),
  );
}

/** Reads a document at one instant, as `reader` may see it, after checking the permission in its org. */
export async function readDocument(
  context: ServerContext,
  scope: Scope,
  reader: Reader,
): Promise<ContentDocument> {
  const head = await findDocumentHead(context.database, scope);
  if (!head) throw createNotFoundError(scope);
  const role = await authorizeOrg(context.database, { orgId: head.orgId, ...reader });
  const document = await loadDocument(context, head);
  return hasPermission(role, "secrets.read") ? document : hideDocumentSecrets(document);
}

export async function readProject(
  context: ServerContext,
  projectId: string,
  reader: Reader,
): Promise<ProjectView> {
  const scope: Scope = { kind: "project", id: projectId };
  const view = selectProjectView(await readDocument(context, scope, reader));
  if (!view) throw createNotFoundError(scope);
  return view;
}

/** Reads a live project with no role check, for a caller that has verified a link token. */
export async function findProjectUnchecked(
  context: ServerContext,
  projectId: string,
): Promise<ProjectView | null> {
  const head = await findDocumentHead(context.database, { kind: "project", id: projectId });
  return head && selectProjectView(await loadDocument(context, head));
}
