import { GatewayError, UnreachableError } from "@taptrail/client/transport/backend";
import { useCallback, useEffect } from "react";
import { createStore, useStore, type StoreApi } from "zustand";

interface ModuleState<Module> {
  module?: Module;
  error?: Error;
}

interface DeferredModule<Module> {
  state: StoreApi<ModuleState<Module>>;
  load(): Promise<Module>;
}

/** Code that the web app downloads when it is needed. `importModule` calls `import()`. */
export function createDeferredModule<Module>(
  importModule: () => Promise<Module>,
): DeferredModule<Module> {
  const state = createStore<ModuleState<Module>>(() => ({}));
  async function load(): Promise<Module> {
    try {
      const module = await importModule();
      if (!state.getState().module) state.setState({ module }, true);
      return module;
    } catch (cause) {
      // A failed script has no status, so only the browser's own state says that it is offline.
      const error = navigator.onLine
        ? new GatewayError({ cause })
        : new UnreachableError({ cause });
      state.setState({ error });
      throw error;
    }
  }
  return { state, load };
}

/** Used in place of React.lazy, because Suspense holds its fallback for at least 300 ms. */
export function useDeferredModule<Module>({
  state,
  load,
}: DeferredModule<Module>): ModuleState<Module> & { retry(): void } {
  // The state carries the error.
  const startLoading = useCallback(() => void load().catch(() => {}), [load]);
  useEffect(() => startLoading(), [startLoading]);
  return { ...useStore(state), retry: startLoading };
}
