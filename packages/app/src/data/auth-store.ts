import { credentialsSchema } from "@taptrail/protocol/accounts";
import { parseJson } from "@taptrail/protocol/parse-json";
import * as z from "@taptrail/protocol/zod";
import { createContext } from "react";
import { createStore, type StoreApi } from "zustand";
import { useRequiredContext } from "./required-context";
import type { Services } from "./services";

const AUTH_KEY = "taptrail.auth";

const authStateSchema = z.object({
  serverUrl: z.string().nullable(),
  credentials: credentialsSchema.nullable(),
});

export type AuthState = z.infer<typeof authStateSchema>;

/** Setting `credentials` signs in; `useSignOutDevice` clears them. */
export type AuthStore = StoreApi<AuthState>;

export function createAuthStore({ secureStore, defaultServerUrl }: Services): AuthStore {
  const readState = (): AuthState =>
    parseJson(authStateSchema, secureStore.getItem(AUTH_KEY) ?? "") ?? {
      serverUrl: defaultServerUrl,
      credentials: null,
    };
  const store = createStore<AuthState>(readState);
  let lastReadState = store.getState();
  store.subscribe((state) => {
    // Writing back what another tab stored could overwrite that tab's next change.
    if (state !== lastReadState) secureStore.setItem(AUTH_KEY, JSON.stringify(state));
  });
  secureStore.watchItem?.(AUTH_KEY, () => {
    lastReadState = readState();
    store.setState(lastReadState, true);
  });
  return store;
}

export const AuthStoreContext = createContext<AuthStore | null>(null);

export function useAuthStore(): AuthStore {
  return useRequiredContext(AuthStoreContext, "AppRoot");
}
