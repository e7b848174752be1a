import type { SyncClient } from "@taptrail/client/sync-client";
import { selectProjectView, type ProjectView } from "@taptrail/core/documents/project-view";
import type { Scope } from "@taptrail/protocol/changes";

/** One open project, with pending edits applied. */
export interface ProjectStore {
  scope: Scope;
  /** After the project's deletion, returns its last view until the page has unmounted. */
  getView(): ProjectView;
  subscribe(onChange: () => void): () => void;
}

export function createProjectStore({ views }: SyncClient, initialView: ProjectView): ProjectStore {
  const scope: Scope = { kind: "project", id: initialView.project.id };
  let view = initialView;
  return {
    scope,
    subscribe: (onChange) => views.subscribe(onChange),
    getView() {
      const document = views.getView(scope);
      view = (document && selectProjectView(document)) ?? view;
      return view;
    },
  };
}
