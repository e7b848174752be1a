import type { ReactNode } from "react";
import { HAS_APPLE_KEYS } from "@/platform/shortcut-keys";
import { useDensity } from "./density";
import { PlainView } from "./plain-view";
import { listKeyLabels } from "./shortcut";
import { Text } from "./text";

/** The first of `shortcuts` as quiet text. Touch layouts show none. */
export function ShortcutHint({ shortcuts = [] }: { shortcuts?: string[] }): ReactNode {
  const { isTouch } = useDensity();
  const [shortcut] = shortcuts;
  if (isTouch || !shortcut) return null;
  return (
    <PlainView aria-hidden style={{ paddingLeft: 8 }}>
      <Text size="caption" tone="muted">
        {listKeyLabels(shortcut, HAS_APPLE_KEYS).join(HAS_APPLE_KEYS ? "" : " ")}
      </Text>
    </PlainView>
  );
}
