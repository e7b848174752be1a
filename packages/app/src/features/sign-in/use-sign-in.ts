import type { Backend } from "@taptrail/client/transport/backend";
import type { Credentials } from "@taptrail/protocol/accounts";
import { emailSignInRoute } from "@taptrail/protocol/routes/auth";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useAuthStore } from "@/data/auth-store";
import { useServices } from "@/data/services";
import { useSignOutDevice } from "@/data/sign-out";
import { clearLastOrgId } from "@/layout/last-org";
import { clearReturnHref } from "@/layout/return-href";
import { DEVICE_NAME } from "./device-name";

interface SignIn {
  /** Calls the chosen server without a token. */
  backend: Backend;
  storeCredentials(credentials: Credentials): void;
  /** Resolves with the code's length, when it is longer than usual. */
  requestCode(email: string): Promise<number | undefined>;
  submitCode(email: string, code: string): Promise<void>;
}

export function useSignIn(): SignIn {
  const { createBackend } = useServices();
  const authStore = useAuthStore();
  const signOutDevice = useSignOutDevice();
  const serverUrl = useStore(authStore, (state) => state.serverUrl);
  return useMemo(() => {
    const backend = createBackend({ serverUrl: serverUrl ?? "" });

    function storeCredentials(credentials: Credentials): void {
      const previousUser = authStore.getState().credentials?.user;
      if (previousUser) signOutDevice({ keepsUnsentWork: previousUser.id === credentials.user.id });
      clearLastOrgId();
      clearReturnHref();
      authStore.setState({ credentials });
    }

    return {
      backend,
      storeCredentials,
      async requestCode(email) {
        const response = await backend.call(emailSignInRoute, { body: { email } });
        return "codeLength" in response ? response.codeLength : undefined;
      },
      async submitCode(email, code) {
        const body = { email, code, deviceName: DEVICE_NAME };
        const response = await backend.call(emailSignInRoute, { body });
        if ("token" in response) storeCredentials(response);
      },
    };
  }, [createBackend, authStore, signOutDevice, serverUrl]);
}
