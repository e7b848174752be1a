import LayoutGrid from "lucide-react-native/icons/layout-grid";
import type { ReactNode } from "react";
import type { Command } from "@/ui/command";
import { IconButton } from "@/ui/controls/button";
import { Menu, MenuOverlay } from "@/ui/overlays/menu";
import { CARD_SIZES, setCardSize, useCardSize, type CardSize } from "./card-size";

const SIZE_LABELS: Record<CardSize, string> = { small: "Small", medium: "Medium", large: "Large" };

export const CARD_SIZE_APPEARANCE = { label: "Thumbnail size", icon: LayoutGrid };

function useSizeCommands(): Command[] {
  const currentSize = useCardSize();
  return CARD_SIZES.map((size) => ({
    id: size,
    label: SIZE_LABELS[size],
    isChecked: size === currentSize,
    run: () => setCardSize(size),
  }));
}

export function CardSizeButton(): ReactNode {
  return (
    <Menu title={CARD_SIZE_APPEARANCE.label} commands={useSizeCommands()}>
      {(trigger) => <IconButton {...trigger} {...CARD_SIZE_APPEARANCE} />}
    </Menu>
  );
}

/** The same choice, for a header that has no room for the button. */
export function CardSizeSheet({ onClose }: { onClose(): void }): ReactNode {
  return (
    <MenuOverlay
      title={CARD_SIZE_APPEARANCE.label}
      commands={useSizeCommands()}
      anchor={null}
      onClose={onClose}
    />
  );
}
