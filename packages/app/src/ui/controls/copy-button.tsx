import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import { useEffect, useState, type ReactNode } from "react";
import { copyText } from "@/platform/copy-text";
import { showErrorToast } from "../overlays/toast";
import { Button, type ButtonProps } from "./button";

const CONFIRMATION_MS = 1800;

export function CopyButton({
  text,
  label = "Copy",
  ...props
}: Partial<ButtonProps> & { text: string }): ReactNode {
  const [isCopied, setIsCopied] = useState(false);
  useEffect(() => {
    if (!isCopied) return;
    const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  async function handlePress(): Promise<void> {
    if (await copyText(text)) setIsCopied(true);
    else showErrorToast("Couldn't copy. Select the text and copy it yourself.");
  }

  return (
    <Button
      icon={Copy}
      {...props}
      {...(isCopied && { icon: Check })}
      label={isCopied ? "Copied" : label}
      onPress={handlePress}
    />
  );
}
