import type { Thread } from "@taptrail/protocol/comments";
import History from "lucide-react-native/icons/history";
import { useState, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { Button } from "@/ui/controls/button";
import { Sheet } from "@/ui/overlays/sheet";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { SpotBanner } from "./spot-crop";

/** A taller image is cropped around its pin, to this fraction of the window's height. */
const MAX_HEIGHT_FRACTION = 0.74;
const LANDSCAPE_DIALOG_WIDTH = 960;

/** Opens the image that `thread` was written on. Renders nothing while that is the current image. */
export function EarlierImageButton({ thread }: { thread: Thread }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { height } = useWindowDimensions();
  const image = thread.earlierImage;
  if (!image) return null;
  return (
    <Column>
      {thread.isPinEstimated && (
        <Text size="small" tone="muted">
          The screen has changed, so the pin may be off.
        </Text>
      )}
      <Button icon={History} label="Show the earlier image" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title="The image this was written on"
          width={image.width > image.height ? LANDSCAPE_DIALOG_WIDTH : undefined}
          onClose={() => setIsOpen(false)}
        >
          <SpotBanner image={image} point={image} maxHeight={height * MAX_HEIGHT_FRACTION} />
        </Sheet>
      )}
    </Column>
  );
}
