import { Redirect } from "expo-router";
import { use, type ReactNode } from "react";
import { useStore } from "zustand";
import { AccountContext } from "@/data/account";
import { useAuthStore } from "@/data/auth-store";
import { paths } from "@/data/paths";
import { PageStack } from "./page-stack";

export function AccountLayout(): ReactNode {
  const hasCredentials = useStore(useAuthStore(), (state) => state.credentials !== null);
  const account = use(AccountContext);
  if (!hasCredentials) return <Redirect href={paths.signIn} />;
  return account && <PageStack />;
}
