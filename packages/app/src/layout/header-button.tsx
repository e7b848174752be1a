import type { ReactNode } from "react";
import type { Command } from "@/ui/command";
import { Button, IconButton } from "@/ui/controls/button";
import { useIsCompact } from "@/ui/density";
import { useIsNarrow } from "./use-is-narrow";

interface HeaderButtonProps {
  command: Command;
  variant?: "primary" | "secondary";
}

/** A command in the header. A secondary one drops its label when the window is narrow. */
export function HeaderButton({ command, variant = "secondary" }: HeaderButtonProps): ReactNode {
  const { label, icon, isDisabled, run } = command;
  const isCompact = useIsCompact();
  const isNarrow = useIsNarrow();
  const props = { variant, label, disabled: isDisabled, onPress: run };
  return icon && (isCompact || isNarrow) && variant === "secondary" ? (
    <IconButton {...props} variant={isCompact ? "ghost" : variant} icon={icon} />
  ) : (
    <Button {...props} icon={icon} />
  );
}
