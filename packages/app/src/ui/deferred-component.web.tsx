import { createElement, type ComponentType, type ReactNode } from "react";
import { createDeferredModule, useDeferredModule } from "@/platform/deferred-module.web";

interface LoadState {
  /** Undefined while the code is loading. */
  error: Error | undefined;
  onRetry(): void;
}

/** A component whose code loads when it first renders. */
export function createDeferredComponent<Props extends object>(
  importComponent: () => Promise<ComponentType<Props>>,
  renderFallback: (state: LoadState, props: Props) => ReactNode,
): ComponentType<Props> {
  const componentModule = createDeferredModule(importComponent);
  return function DeferredComponent(props: Props): ReactNode {
    const { module, error, retry } = useDeferredModule(componentModule);
    return module ? createElement(module, props) : renderFallback({ error, onRetry: retry }, props);
  };
}
