import type { Size } from "@taptrail/core/geometry/rect";
import type { ScreenImage } from "@taptrail/protocol/entities/screen";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { PlainView } from "@/ui/plain-view";
import { ScreenPicture } from "./screen-picture";

/** A mounted picture holds a bitmap of about 12 MB, which the system cannot evict. */
const MAX_PICTURE_COUNT = 7;

interface UnseenPicturesProps {
  /** The likeliest to be shown come first. */
  screens: readonly (ScreenImage & { id: string })[];
  viewport: Size;
}

/** Keeps the top of `screens` decoded on Android, where expo-image cannot prefetch a local file. */
export function UnseenPictures({ screens, viewport }: UnseenPicturesProps): ReactNode {
  if (Platform.OS !== "android") return null;
  return screens.slice(0, MAX_PICTURE_COUNT).map((screen) => (
    <PlainView
      key={screen.id}
      aria-hidden
      pointerEvents="none"
      style={{ position: "absolute", opacity: 0 }}
    >
      <ScreenPicture
        image={screen}
        width={viewport.width}
        visibleRange={{
          y: 0,
          h: (viewport.height * screen.width) / (viewport.width * screen.height),
        }}
      />
    </PlainView>
  ));
}
