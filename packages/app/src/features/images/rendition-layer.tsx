import { getBackoffDelay } from "@taptrail/core/queue/backoff";
import type { Tile } from "@taptrail/core/images/renditions";
import type { ScreenImage } from "@taptrail/protocol/entities/screen";
import { use, useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { AccountContext } from "@/data/account";
import { runPaced } from "@/ui/scroll-pacing";
import { useImageSource } from "./image-source";
import { RasterImage } from "./raster-image";

export type LayerStatus = "loading" | "decoded" | "uploading" | "failed";

interface RenditionLayerProps {
  image: ScreenImage;
  tile: Tile;
  /** The displayed size of the whole image. */
  width: number;
  height: number;
  onStatusChange(status: LayerStatus): void;
}

/** Loads and shows one rendition, and retries after a failure. Mount one per image key and name. */
export function RenditionLayer(props: RenditionLayerProps): ReactNode {
  const { image, tile, width, height, onStatusChange } = props;
  const { imageKey } = image;
  const isUploaded = image.placeholder !== null;
  const source = useImageSource();
  const connected = use(AccountContext)?.client.connected;
  const [uri, setUri] = useState(() => source.getLoadedUri(imageKey, tile.name));
  const [attemptNumber, setAttemptNumber] = useState(1);
  const [hasFailed, setHasFailed] = useState(false);

  function handleFailure(): void {
    setUri(null);
    setHasFailed(true);
    onStatusChange("failed");
  }
  const reportFailure = useEffectEvent(handleFailure);
  const reportStatus = useEffectEvent(onStatusChange);

  useEffect(() => {
    if (uri || hasFailed) return;
    let isCurrent = true;
    const cancelTask = runPaced("image", () => {
      // An unconfirmed undo or duplicate has no placeholder yet, although its image may be cached.
      const loading = isUploaded
        ? source.loadUri(imageKey, tile.name)
        : source.findUri(imageKey, tile.name);
      loading.then(
        (loadedUri) => {
          if (!isCurrent) return;
          if (loadedUri) setUri(loadedUri);
          else reportStatus("uploading");
        },
        () => isCurrent && reportFailure(),
      );
    });
    return () => {
      isCurrent = false;
      cancelTask();
    };
  }, [source, imageKey, tile.name, isUploaded, uri, hasFailed]);

  useEffect(() => {
    if (!hasFailed) return;
    const retryLoading = (): void => {
      setAttemptNumber(attemptNumber + 1);
      setHasFailed(false);
    };
    const timer = setTimeout(retryLoading, getBackoffDelay(attemptNumber));
    const unsubscribe = connected?.subscribe(retryLoading);
    return () => {
      clearTimeout(timer);
      unsubscribe?.();
    };
  }, [hasFailed, attemptNumber, connected]);

  if (!uri) return null;
  return (
    <RasterImage
      uri={uri}
      top={tile.y * height}
      width={width}
      height={tile.h * height}
      onDecode={() => onStatusChange("decoded")}
      onError={handleFailure}
    />
  );
}
