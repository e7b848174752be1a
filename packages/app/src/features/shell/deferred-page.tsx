import { createElement, type ReactNode } from "react";
import { DEFERRED_PAGES, type DeferredPageName } from "./deferred-pages";

export function DeferredPage({ name }: { name: DeferredPageName }): ReactNode {
  return createElement(DEFERRED_PAGES[name]);
}

/** A phone has every page in its bundle. */
export function usePreloadDeferredPages(): void {}
