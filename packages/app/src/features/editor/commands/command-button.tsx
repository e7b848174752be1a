import type { ReactNode } from "react";
import type { Command } from "@/ui/command";
import { Button, IconButton, type ButtonProps, type IconButtonProps } from "@/ui/controls/button";

export function CommandButton({
  command: { label, icon, isDisabled, run },
  ...props
}: { command: Command } & Partial<ButtonProps>): ReactNode {
  return <Button label={label} icon={icon} disabled={isDisabled} onPress={run} {...props} />;
}

export function CommandIconButton({
  command: { label, icon, isDisabled, run },
  ...props
}: { command: Command } & Partial<IconButtonProps>): ReactNode {
  return (
    icon && <IconButton label={label} icon={icon} disabled={isDisabled} onPress={run} {...props} />
  );
}
