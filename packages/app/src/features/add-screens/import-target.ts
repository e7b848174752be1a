import { selectProjectView, type ProjectView } from "@taptrail/core/documents/project-view";
import type { ImportDestination } from "@taptrail/core/images/import-plan";
import { ApiError } from "@taptrail/protocol/errors";
import type { Account } from "@/data/open-account";
import type { ProjectStore } from "@/data/project-store";
import type { ApplyEdits } from "@/data/use-apply-edits";

export interface ImportTarget extends ImportDestination {
  account: Account;
  projectStore: ProjectStore;
  applyEdits: ApplyEdits;
}

/** The project as it is now: a teammate may have edited it while a picker or a sheet was open. */
export function getCurrentView({ account, projectId }: ImportTarget): ProjectView {
  const document = account.client.views.getView({ kind: "project", id: projectId });
  const view = document && selectProjectView(document);
  if (!view) throw new ApiError("invalid", "This project no longer exists");
  return view;
}
