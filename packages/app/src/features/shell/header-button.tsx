import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import type { Command } from "@/ui/command";
import { Button, IconButton } from "@/ui/controls/button";
import { useIsCompact } from "@/ui/density";

const MIN_WINDOW_WIDTH_FOR_LABELS = 1100;

interface HeaderButtonProps {
  command: Command;
  variant?: "primary" | "secondary";
}

/** A command in the header. A secondary one drops its label when the window is narrow. */
export function HeaderButton({ command, variant = "secondary" }: HeaderButtonProps): ReactNode {
  const { label, icon, isDisabled, run } = command;
  const isCompact = useIsCompact();
  const isNarrow = useWindowDimensions().width < MIN_WINDOW_WIDTH_FOR_LABELS;
  const props = { variant, label, disabled: isDisabled, onPress: run };
  return icon && isNarrow && variant === "secondary" ? (
    <IconButton {...props} variant={isCompact ? "ghost" : variant} icon={icon} />
  ) : (
    <Button {...props} icon={icon} />
  );
}
