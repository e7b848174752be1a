import CircleAlert from "lucide-react-native/icons/circle-alert";
import X from "lucide-react-native/icons/x";
import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";
import { Button, IconButton } from "../controls/button";
import { useIsLandscapePhone } from "../density";
import { Icon } from "../icon";
import { Text } from "../text";
import { RADIUS } from "../theme/tokens";
import { dismissToast, toastStore, type Toast, type ToastAction } from "./toast";
import { TopLayer } from "./top-layer";

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;
/** Clears a page's docked actions, which a phone on its side has in its header. */
const BOTTOM_OFFSETS = { regular: 84, landscape: 12 };

function ToastView({ toast }: { toast: Toast }): ReactNode {
  const { id, kind, message, actions } = toast;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(
      () => dismissToast(id),
      actions.length > 0 || kind === "error" ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [id, kind, message, actions]);

  function runAction(action: ToastAction): void {
    dismissToast(id);
    action.run();
  }

  return (
    <View role={kind === "error" ? "alert" : "status"} style={styles.toast}>
      {kind === "error" && <Icon icon={CircleAlert} tone="danger" size={16} />}
      <Text size="label" style={styles.message}>
        {message}
      </Text>
      {actions.map((action) => (
        <Button
          key={action.label}
          variant="ghost"
          tone="accent"
          label={action.label}
          style={styles.action}
          onPress={() => runAction(action)}
        />
      ))}
      <IconButton icon={X} label="Dismiss" tone="muted" onPress={() => dismissToast(id)} />
    </View>
  );
}

export function ToastHost(): ReactNode {
  const { toasts, openPanelCount, pinnedTop } = useStore(toastStore);
  const insets = useSafeAreaInsets();
  const bottom = insets.bottom + BOTTOM_OFFSETS[useIsLandscapePhone() ? "landscape" : "regular"];
  const pagePosition = pinnedTop === null ? { bottom } : { top: pinnedTop + 8 };
  if (toasts.length === 0) return null;
  return (
    <TopLayer>
      <View
        pointerEvents="box-none"
        style={[styles.stack, openPanelCount > 0 ? { top: insets.top + 4 } : pagePosition]}
      >
        {toasts.map((toast) => (
          <ToastView key={toast.id} toast={toast} />
        ))}
      </View>
    </TopLayer>
  );
}

const styles = StyleSheet.create((theme) => ({
  stack: {
    position: "absolute",
    zIndex: 10_000,
    left: 16,
    right: 16,
    alignItems: "center",
    gap: 8,
  },
  toast: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 12,
    paddingRight: 4,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.card,
    boxShadow: theme.overlayShadow,
  },
  action: { paddingHorizontal: 8 },
  message: { maxWidth: 480, paddingHorizontal: 6, paddingVertical: 4 },
}));
