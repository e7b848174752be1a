import { loadChunk } from "@/platform/chunks.web";
import { createDeferredModule, useDeferredModule } from "@/platform/deferred-module.web";
import { isScreenPage, type PageGroup, type PageGroupState, type PageName } from "./page-group";
import type * as ProjectPages from "./project-pages";

const screenGroup = createDeferredModule<PageGroup>(async () => {
  await loadChunk("screen-pages");
  return (await import("./screen-pages")).PAGE_GROUP;
});

export async function importProjectPages(): Promise<typeof ProjectPages> {
  await loadChunk("project-pages");
  return import("./project-pages");
}

const projectGroup = createDeferredModule<PageGroup>(
  async () => (await importProjectPages()).PAGE_GROUP,
);

export function usePageGroup(name: PageName): PageGroupState {
  return useDeferredModule(isScreenPage(name) ? screenGroup : projectGroup);
}
