import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { JetBrainsMono_400Regular } from "@expo-google-fonts/jetbrains-mono/400Regular";
import { PortalProvider } from "@gorhom/portal";
import { useFonts } from "expo-font";
import { useEffect, useState, type ReactNode } from "react";
import { Platform } from "react-native";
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
import { GestureRoot } from "./gesture-root";
import { PageStack } from "./page-stack";
import { SystemChrome } from "./system-chrome";

export function AppRoot({ services }: { services: Services }): ReactNode {
  const [authStore] = useState(() => createAuthStore(services));
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    JetBrainsMono_400Regular,
  });
  useEffect(() => watchKeyPresses(dispatchShortcut), []);
  // A browser redraws text when its font arrives; a phone does not.
  if (Platform.OS !== "web" && !areFontsLoaded && !fontError) return null;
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
