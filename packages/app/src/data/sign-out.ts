import { createSignOutQueue, type SignOutQueue } from "@taptrail/client/access/sign-out-queue";
import { createContext } from "react";
import { generateId } from "@/platform/generate-id";
import { showToast } from "@/ui/overlays/toast";
import type { AuthStore } from "./auth-store";
import { openAccountStorage } from "./open-account";
import { useRequiredContext } from "./required-context";
import type { Services } from "./services";

export const DATA_DELETED_MESSAGE = "Your data was deleted";

/** Leads to Sign in, wipes the account's storage and revokes its token. Works offline. */
type SignOutDevice = (options: { keepsUnsentWork: boolean }) => void;

interface SignOuts {
  signOutQueue: SignOutQueue;
  signOutDevice: SignOutDevice;
}

export function createSignOuts(services: Services, authStore: AuthStore): SignOuts {
  const signOutQueue = createSignOutQueue({
    secureStore: services.secureStore,
    createBackend: services.createBackend,
    generateId,
    openAccountStorage: (owner) => openAccountStorage(services, owner),
    onAccountDeleted: () => showToast(DATA_DELETED_MESSAGE),
  });
  return {
    signOutQueue,
    signOutDevice({ keepsUnsentWork }) {
      const { serverUrl, credentials } = authStore.getState();
      if (!serverUrl || !credentials) return;
      const { token, user } = credentials;
      signOutQueue.addSignOut({ serverUrl, token, userId: user.id, keepsUnsentWork });
      authStore.setState({ credentials: null });
    },
  };
}

export const SignOutContext = createContext<SignOutDevice | null>(null);

export function useSignOutDevice(): SignOutDevice {
  return useRequiredContext(SignOutContext, "AccountProvider");
}
