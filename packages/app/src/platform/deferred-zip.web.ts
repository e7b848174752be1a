import { createDeferredModule } from "./deferred-module.web";

/** A chunk of its own. Two chunks that imported it directly would move it to the common chunk. */
export const loadZipModule = createDeferredModule(
  () => import("@taptrail/core/images/zip-archive"),
).load;
