import type { ContentDocument } from "@taptrail/core/documents/document";
import { selectProjectView } from "@taptrail/core/documents/project-view";
import {
  createScopedPrototype,
  WHOLE_PROJECT_SCOPE,
  type PrototypeScope,
} from "@taptrail/core/play/prototype-scope";
import type { DocumentHead } from "../content/document-head";
import type { ServerContext } from "../context";
import type { PublicPrototype } from "../public-prototype/public-cache";
import { createAccessError, type LinkRecord } from "./link-access";

/** The rows that a link plays. */
interface PrototypeSource {
  /** Names one immutable state of the rows. */
  key: string;
  readDocument(): Promise<ContentDocument | null>;
}

function createLiveSource(context: ServerContext, { link, project }: LinkRecord): PrototypeSource {
  const { orgId, version } = project;
  const head: DocumentHead = { scope: { kind: "project", id: link.projectId }, orgId, version };
  return {
    key: `project/${orgId}/${link.projectId}/${version}`,
    readDocument: () => context.readPlayDocument(head),
  };
}

function readScopedPrototype(
  { publicCache }: ServerContext,
  source: PrototypeSource,
  scope: PrototypeScope,
): Promise<PublicPrototype> {
  const sourceKey = JSON.stringify([source.key, scope.startScreenId, scope.sectionIds]);
  return publicCache.readPrototype(sourceKey, async () => {
    const document = await source.readDocument();
    const view = document && selectProjectView(document);
    if (!view) throw createAccessError("revoked");
    return createScopedPrototype(view, scope);
  });
}

/** Decides what a link shows. Its page, prototype, images and events all read this. */
export function readLinkPrototype(
  context: ServerContext,
  record: LinkRecord,
): Promise<PublicPrototype> {
  return readScopedPrototype(context, createLiveSource(context, record), WHOLE_PROJECT_SCOPE);
}
