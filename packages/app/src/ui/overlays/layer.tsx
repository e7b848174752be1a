import { Portal } from "@gorhom/portal";
import { use, useEffect, useEffectEvent, type ReactNode } from "react";
import { BackHandler, Keyboard, View } from "react-native";
import { AccountContext } from "@/data/account";
import { OrgContext, ProjectContext } from "@/data/page-scope";
import type { LayerProps } from "./layer-props";

/**
 * A modal layer above the app. It uses a portal, because iOS cannot present a picker or a second
 * Modal while one is closing. The portal renders at the root, so page contexts are provided again.
 */
export function Layer({ label, onClose, children }: LayerProps): ReactNode {
  const closeLayer = useEffectEvent(onClose);
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      closeLayer();
      return true;
    });
    return () => subscription.remove();
  }, []);
  // A field below the layer would keep the keyboard open over it. The portal mounts `children`
  // after this effect, so their `autoFocus` is unaffected.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <AccountContext value={use(AccountContext)}>
        <OrgContext value={use(OrgContext)}>
          <ProjectContext value={use(ProjectContext)}>
            <View
              role="dialog"
              aria-modal
              aria-label={label}
              onAccessibilityEscape={onClose}
              style={{ position: "absolute", inset: 0 }}
            >
              {children}
            </View>
          </ProjectContext>
        </OrgContext>
      </AccountContext>
    </Portal>
  );
}
