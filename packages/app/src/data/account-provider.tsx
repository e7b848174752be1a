import { QueryClientProvider } from "@tanstack/react-query";
import { createQueryClient } from "@taptrail/client/query-client";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { AccountContext } from "./account";
import { useAuthStore } from "./auth-store";
import { openAccount, type Account } from "./open-account";
import { useServices } from "./services";

/** Opens the account whenever the auth store holds credentials. */
export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const authStore = useAuthStore();
  const { serverUrl, credentials } = useStore(authStore);
  const [signedOutQueryClient] = useState(createQueryClient);
  const [account, setAccount] = useState<Account | null>(null);
  const [openError, setOpenError] = useState<unknown>(null);
  const token = credentials?.token;
  const userId = credentials?.user.id;

  useEffect(() => {
    if (!serverUrl || !token || !userId) return;
    const clearCredentials = (): void => {
      if (authStore.getState().credentials?.token === token)
        authStore.setState({ credentials: null });
    };
    const opening = openAccount(services, { serverUrl, token, userId }, clearCredentials);
    opening.then(setAccount, setOpenError);
    return () => void opening.then((openedAccount) => openedAccount.close(), setOpenError);
  }, [services, authStore, serverUrl, token, userId]);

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
        {children}
      </QueryClientProvider>
    </AccountContext>
  );
}
