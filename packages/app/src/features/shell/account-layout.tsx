import { Redirect, useUnstableGlobalHref } from "expo-router";
import { use, useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { AccountContext } from "@/data/account";
import { useAuthStore } from "@/data/auth-store";
import { SyncAlerts } from "@/features/sync-status/sync-alerts";
import { PageStack } from "./page-stack";
import { getSignInHref } from "./return-href";

function SignInRedirect(): ReactNode {
  // Kept from the first render, because the redirect itself changes the URL.
  const [requestedHref] = useState(useUnstableGlobalHref());
  return <Redirect href={getSignInHref(requestedHref)} />;
}

export function AccountLayout(): ReactNode {
  const hasCredentials = useStore(useAuthStore(), (state) => state.credentials !== null);
  const account = use(AccountContext);
  if (!hasCredentials) return <SignInRedirect />;
  if (!account) return null;
  return (
    <>
      <SyncAlerts />
      <PageStack />
    </>
  );
}
