import type { RenditionName } from "@taptrail/core/images/renditions";
import { getLinkImageUrl } from "@taptrail/core/play/link-page";
import { loadTestImages } from "@taptrail/core/recording/test-images";
import type { TesterTest } from "@taptrail/core/recording/tester-test";
import { Directory, File, Paths } from "expo-file-system";
import { useCallback, useEffect, useState } from "react";

type GetImageUrl = (imageKey: string, name: RenditionName) => string;

const DIRECTORY_NAME = "test-images";

/**
 * Downloads every image of `test` in the background, and deletes them when its page closes. The
 * returned function gives a tile's file once it has one, and its address until then.
 */
export function useTestImages(test: TesterTest, linkUrl: string, sessionId: string): GetImageUrl {
  const [fileUrisByUrl] = useState(() => new Map<string, string>());
  const getRemoteUrl = useCallback<GetImageUrl>(
    (imageKey, name) => `${getLinkImageUrl(linkUrl, imageKey, name)}?session=${sessionId}`,
    [linkUrl, sessionId],
  );

  useEffect(() => {
    const controller = new AbortController();
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);

    async function downloadTile(imageKey: string, name: RenditionName): Promise<void> {
      const url = getRemoteUrl(imageKey, name);
      const file = new File(directory, `${imageKey}-${name}.webp`);
      directory.create({ idempotent: true });
      await File.downloadFileAsync(url, file, { idempotent: true, signal: controller.signal });
      fileUrisByUrl.set(url, file.uri);
    }

    void loadTestImages(test, downloadTile, controller.signal);
    return () => {
      controller.abort();
      fileUrisByUrl.clear();
      if (directory.exists) directory.delete();
    };
  }, [test, getRemoteUrl, fileUrisByUrl]);

  return useCallback(
    (imageKey, name) => {
      const url = getRemoteUrl(imageKey, name);
      return fileUrisByUrl.get(url) ?? url;
    },
    [getRemoteUrl, fileUrisByUrl],
  );
}
