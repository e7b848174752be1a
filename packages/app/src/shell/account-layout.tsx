import { Redirect, useUnstableGlobalHref } from "expo-router";
import { use, useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { AccountContext } from "@/data/account";
import { useAuthStore } from "@/data/auth-store";
import { OfflineBadge, SaveStateCaption } from "@/features/sync-status/save-indicators";
import { SyncAlerts } from "@/features/sync-status/sync-alerts";
import { FramePartsContext, type FrameParts } from "@/layout/frame-parts";
import { getSignInHref } from "@/layout/return-href";
import { StartupFrame } from "./loading/startup-frame";
import { PageCommands } from "./page-commands";
import { PageStack } from "./page-stack";
import { DrawerButton, DrawerFrame } from "./sidebar/drawer";
import { Sidebar } from "./sidebar/sidebar";

const FRAME_PARTS: FrameParts = {
  Sidebar,
  DrawerFrame,
  DrawerButton,
  PageCommands,
  OfflineBadge,
  SaveStateCaption,
};

function SignInRedirect(): ReactNode {
  // Kept from the first render, because the redirect itself changes the URL.
  const [requestedHref] = useState(useUnstableGlobalHref());
  return <Redirect href={getSignInHref(requestedHref)} />;
}

export function AccountLayout(): ReactNode {
  const hasCredentials = useStore(useAuthStore(), (state) => state.credentials !== null);
  const account = use(AccountContext);
  if (!hasCredentials) return <SignInRedirect />;
  if (!account) return <StartupFrame />;
  return (
    <FramePartsContext value={FRAME_PARTS}>
      <SyncAlerts />
      <PageStack />
    </FramePartsContext>
  );
}
