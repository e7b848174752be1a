import { PendingPage, PendingState } from "@/layout/pending-page";
import { createDeferredComponent } from "@/ui/deferred-component.web";

export const ApiDocsPage = createDeferredComponent<object>(
  async () => (await import("./reference-views")).ApiDocsPage,
  (state) => <PendingPage {...state} />,
);

export const EndpointReference = createDeferredComponent(
  async () => (await import("./reference-views")).EndpointReference,
  (state) => <PendingState {...state} />,
);
