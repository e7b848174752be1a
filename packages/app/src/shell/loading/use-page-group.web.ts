import { loadChunk } from "@/platform/chunks.web";
import { createDeferredModule, useDeferredModule } from "@/platform/deferred-module.web";
import { isScreenPage, type PageGroup, type PageGroupState, type PageName } from "./page-group";

const screenGroup = createDeferredModule<PageGroup>(async () => {
  await loadChunk("screen-pages");
  return (await import("./screen-pages")).PAGE_GROUP;
});

const projectGroup = createDeferredModule<PageGroup>(async () => {
  await loadChunk("project-pages");
  return (await import("./project-pages")).PAGE_GROUP;
});

export function usePageGroup(name: PageName): PageGroupState {
  return useDeferredModule(isScreenPage(name) ? screenGroup : projectGroup);
}
