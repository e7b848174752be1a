import { QueryClientProvider } from "@tanstack/react-query";
import { createQueryClient } from "@taptrail/client/query-client";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { dismissOverlays } from "@/ui/overlays/dialog-host";
import { AccountContext } from "./account";
import { useAuthStore } from "./auth-store";
import { openAccount, type Account } from "./open-account";
import { useServices } from "./services";
import { createSignOuts, SignOutContext } from "./sign-out";

/** Opens the account whenever the auth store holds credentials. */
export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const authStore = useAuthStore();
  const { serverUrl, credentials } = useStore(authStore);
  const [signedOutQueryClient] = useState(createQueryClient);
  const [{ signOutQueue, signOutDevice }] = useState(() => createSignOuts(services, authStore));
  const [account, setAccount] = useState<Account | null>(null);
  const [openError, setOpenError] = useState<unknown>(null);
  const token = credentials?.token;
  const userId = credentials?.user.id;

  useEffect(() => {
    if (!serverUrl || !token || !userId) return;
    const identity = { serverUrl, token, userId };
    signOutQueue.cancelWipe(identity);
    const opening = openAccount(services, identity, () => {
      if (authStore.getState().credentials?.token === token)
        signOutDevice({ keepsUnsentWork: true });
    });
    opening.then(setAccount, setOpenError);
    return () =>
      void opening
        .then((openedAccount) => openedAccount.close(), setOpenError)
        .then(signOutQueue.retryNow);
  }, [services, authStore, signOutQueue, signOutDevice, serverUrl, token, userId]);

  // Finishes the sign-outs of earlier launches, after the effect above has cancelled its own wipe.
  useEffect(() => signOutQueue.retryNow(), [signOutQueue]);

  useEffect(
    () =>
      authStore.subscribe((state, previousState) => {
        if (state.credentials?.token !== previousState.credentials?.token) dismissOverlays();
      }),
    [authStore],
  );

  const signedInAccount = useMemo(
    () =>
      credentials && account?.token === credentials.token
        ? { ...account, user: credentials.user }
        : null,
    [account, credentials],
  );
  if (openError) throw openError;
  return (
    <AccountContext value={signedInAccount}>
      <QueryClientProvider client={signedInAccount?.client.queryClient ?? signedOutQueryClient}>
        <SignOutContext value={signOutDevice}>{children}</SignOutContext>
      </QueryClientProvider>
    </AccountContext>
  );
}
