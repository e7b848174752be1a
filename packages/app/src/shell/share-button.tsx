import Share2 from "lucide-react-native/icons/share-2";
import { useState, type ReactNode } from "react";
import { usePermission } from "@/data/page-scope";
import { IconButton } from "@/ui/controls/button";
import { ShareSheet } from "./loading/deferred-share-sheet";

/** Share, for the editor's header. */
export function ShareButton(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (!usePermission("share-links.manage")) return null;
  return (
    <>
      <IconButton icon={Share2} label="Share" onPress={() => setIsOpen(true)} />
      {isOpen && <ShareSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
