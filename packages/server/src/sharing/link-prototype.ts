import { selectProjectView, type ProjectView } from "@taptrail/core/documents/project-view";
import { createScopedPrototype } from "@taptrail/core/play/prototype-scope";
import type { DocumentHead } from "../content/document-head";
import type { ServerContext } from "../context";
import type { PublicPrototype } from "../public-prototype/public-cache";
import { createAccessError, type LinkRecord } from "./link-access";
import { findHeldView } from "./link-options";

/** The rows that a link plays. */
interface PrototypeSource {
  /** Names one immutable state of the rows. */
  key: string;
  readView(): Promise<ProjectView | null>;
}

function createLiveSource(context: ServerContext, { link, project }: LinkRecord): PrototypeSource {
  const { orgId, version } = project;
  const head: DocumentHead = { scope: { kind: "project", id: link.projectId }, orgId, version };
  return {
    key: `project/${orgId}/${link.projectId}/${version}`,
    async readView() {
      const document = await context.readPlayDocument(head);
      return document && selectProjectView(document);
    },
  };
}

function createHeldSource(
  { database }: ServerContext,
  projectId: string,
  versionId: string,
): PrototypeSource {
  return {
    key: `version/${projectId}/${versionId}`,
    readView: () => findHeldView(database, projectId, versionId),
  };
}

/** Decides what a link shows. Its page, prototype, images and events all read this. */
export function readLinkPrototype(
  context: ServerContext,
  record: LinkRecord,
): Promise<PublicPrototype> {
  const { projectId, versionId, startScreenId, sectionIds } = record.link;
  const source = versionId
    ? createHeldSource(context, projectId, versionId)
    : createLiveSource(context, record);
  const sourceKey = JSON.stringify([source.key, startScreenId, sectionIds]);
  return context.publicCache.readPrototype(sourceKey, async () => {
    const view = await source.readView();
    if (!view) throw createAccessError("revoked");
    return createScopedPrototype(view, { startScreenId, sectionIds });
  });
}
