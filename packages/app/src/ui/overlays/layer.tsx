import { Portal } from "@gorhom/portal";
import { use, useEffect, useEffectEvent, useId, type ReactNode } from "react";
import { BackHandler, Keyboard, View } from "react-native";
import { AccountContext } from "@/data/account";
import { OrgContext, ProjectContext } from "@/data/page-scope";
import { useTapShield } from "../use-tap-shield";
import type { LayerProps } from "./layer-props";
import { useLayerImportance } from "./layer-stack";

/**
 * A modal layer above the app. It uses a portal, because iOS cannot present a picker or a second
 * Modal while one is closing. The portal renders at the root, so page contexts are provided again.
 */
export function Layer({ label, onClose, children }: LayerProps): ReactNode {
  const layerId = useId();
  const importance = useLayerImportance(layerId);
  useTapShield(layerId);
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
      {/* The host renders its portals as a list, in which a layer must keep its state. */}
      <AccountContext key={layerId} value={use(AccountContext)}>
        <OrgContext value={use(OrgContext)}>
          <ProjectContext value={use(ProjectContext)}>
            <View
              role="dialog"
              aria-modal
              aria-label={label}
              importantForAccessibility={importance}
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
