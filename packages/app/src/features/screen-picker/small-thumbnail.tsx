import type { ScreenImage } from "@taptrail/protocol/entities/screen";
import type { ReactNode } from "react";
import { FramedThumbnail } from "./framed-thumbnail";
import { useThumbnailRatio } from "./use-thumbnail-ratio";

const LONGER_SIDE = 48;

/** The thumbnail that leads a row in a list of the current project's screens. */
export function SmallThumbnail({ image }: { image: ScreenImage }): ReactNode {
  const ratio = useThumbnailRatio();
  const width = Math.round(LONGER_SIDE / Math.max(ratio, 1));
  return <FramedThumbnail image={image} width={width} height={Math.floor(width * ratio)} />;
}
