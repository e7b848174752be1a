import type { ComponentType } from "react";
import { PendingPage } from "@/layout/pending-page";
import { loadChunk } from "@/platform/chunks.web";
import { createDeferredComponent } from "@/ui/deferred-component.web";
import type * as AccountPages from "./account-pages";

function createDeferredPage(name: keyof typeof AccountPages): ComponentType {
  return createDeferredComponent<object>(
    async () => {
      await loadChunk("account-pages");
      return (await import("./account-pages"))[name];
    },
    (state) => <PendingPage {...state} />,
  );
}

export const ActivityPage = createDeferredPage("ActivityPage");
export const DeleteDataPage = createDeferredPage("DeleteDataPage");
export const DeletedPage = createDeferredPage("DeletedPage");
export const MembersPage = createDeferredPage("MembersPage");
export const SettingsPage = createDeferredPage("SettingsPage");
