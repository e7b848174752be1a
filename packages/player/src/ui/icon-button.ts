import type { IconNode } from "lucide";
import { createButton } from "./dom";

export function createIconButton(
  label: string,
  icon: IconNode,
  onPress: () => void,
): HTMLButtonElement {
  const button = createButton({ label: "", variant: "ghost", icon, onPress });
  button.setAttribute("aria-label", label);
  button.title = label;
  button.style.cssText = "flex:none;width:var(--control-height);padding:0";
  return button;
}
