import type { Edit } from "@taptrail/protocol/edits";
import type { EditBatch } from "./edit-batch";

/** What the server measured when it stored an image. */
export interface StoredImage {
  width: number;
  height: number;
  placeholder: string;
  imageHash: string;
}

export type StoredImages = ReadonlyMap<string, StoredImage>;

export function getEditImageKey(edit: Edit): string | undefined {
  const hasPayload = edit.op === "create" || edit.op === "update";
  return hasPayload && edit.entity === "screen" ? edit.payload.imageKey : undefined;
}

/** Replaces the dimensions that a screen edit states with those of its stored image. */
export function resolveImageSize(edit: Edit, images: StoredImages): Edit {
  const image = images.get(getEditImageKey(edit) ?? "");
  if (!image || edit.entity !== "screen") return edit;
  const size = { width: image.width, height: image.height };
  if (edit.op === "create") return { ...edit, payload: { ...edit.payload, ...size } };
  return edit.op === "update" ? { ...edit, payload: { ...edit.payload, ...size } } : edit;
}

/** Completes each screen that is waiting for one of `images`. */
export function attachImages(batch: EditBatch, images: StoredImages): void {
  if (images.size === 0) return;
  const waitingScreens = [...batch.tables.screen.values()].filter(
    (screen) => screen.placeholder === null,
  );
  for (const screen of waitingScreens) {
    const image = images.get(screen.imageKey);
    if (!image) continue;
    const barsFit = screen.headerPx + screen.footerPx < image.height;
    batch.putRow(
      "screen",
      { ...screen, ...image, ...(!barsFit && { headerPx: 0, footerPx: 0 }) },
      [],
    );
  }
}
