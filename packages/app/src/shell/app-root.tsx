import { PortalProvider } from "@gorhom/portal";
import { useEffect, useState, type ReactNode } from "react";
import { AccountProvider } from "@/data/account-provider";
import { AuthStoreContext, createAuthStore } from "@/data/auth-store";
import { ServicesContext, type Services } from "@/data/services";
import { dispatchShortcut } from "@/features/commands/dispatch-shortcut";
import { SessionRecovery } from "@/features/tester/session-recovery";
import { KeyboardProvider } from "@/platform/keyboard";
import { watchKeyPresses } from "@/platform/shortcut-keys";
import { DialogHost } from "@/ui/overlays/dialog-host";
import { LayerBase } from "@/ui/overlays/layer-stack";
import { ToastHost } from "@/ui/overlays/toast-host";
import { TapShieldHost } from "@/ui/tap-shield";
import { useAppFonts } from "@/ui/theme/use-app-fonts";
import { GestureRoot } from "./gesture-root";
import { PageStack } from "./page-stack";
import { SystemChrome } from "./system-chrome";

export function AppRoot({ services }: { services: Services }): ReactNode {
  const [authStore] = useState(() => createAuthStore(services));
  const canDrawText = useAppFonts();
  useEffect(() => watchKeyPresses(dispatchShortcut), []);
  if (!canDrawText) return null;
  return (
    <GestureRoot style={{ flex: 1 }}>
      <SystemChrome />
      <KeyboardProvider>
        <ServicesContext value={services}>
          <AuthStoreContext value={authStore}>
            <AccountProvider>
              <TapShieldHost>
                <PortalProvider>
                  <LayerBase>
                    <PageStack />
                  </LayerBase>
                  <DialogHost />
                </PortalProvider>
                <ToastHost />
              </TapShieldHost>
            </AccountProvider>
          </AuthStoreContext>
          <SessionRecovery />
        </ServicesContext>
      </KeyboardProvider>
    </GestureRoot>
  );
}
