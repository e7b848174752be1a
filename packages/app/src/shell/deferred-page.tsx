export { LoadedPage as DeferredPage } from "./deferred-pages";

/** A phone has every page in its bundle. */
export function usePreloadDeferredPages(): void {}
