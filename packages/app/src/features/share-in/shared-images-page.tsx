import { formatCount } from "@taptrail/core/text/format";
import { router } from "expo-router";
import { useIncomingShare, type ResolvedSharePayload } from "expo-sharing";
import Images from "lucide-react-native/icons/images";
import type { ReactNode } from "react";
import { paths } from "@/data/paths";
import { openAsset } from "@/features/add-screens/open-asset";
import { queueImport } from "@/features/add-screens/pending-imports";
import type { PickedFile } from "@/features/add-screens/picked-file";
import { Page } from "@/layout/page";
import { EmptyState, LoadingState } from "@/ui/states";
import { ProjectChooser } from "./project-chooser";

/** iOS gives an image that was shared from memory, such as a new screenshot, a UUID as its name. */
const GENERATED_NAME_PATTERN = /^[\dA-F]{8}(-[\dA-F]{4}){3}-[\dA-F]{12}\b/;

function openSharedFiles(payloads: ResolvedSharePayload[]): PickedFile[] {
  return payloads.flatMap(({ contentUri: uri, contentMimeType: mimeType, originalName }) => {
    const name = originalName && !GENERATED_NAME_PATTERN.test(originalName) ? originalName : "";
    return uri ? openAsset({ uri, mimeType }, name) : [];
  });
}

/** Opens when another app shares images, and asks which project they go to. */
export function SharedImagesPage(): ReactNode {
  const { sharedPayloads, resolvedSharedPayloads, error } = useIncomingShare();
  const imageCount = error ? 0 : sharedPayloads.length;

  function addToProject(projectId: string): void {
    // clearSharedPayloads would delete the files before they are read. The library expires them.
    queueImport(projectId, openSharedFiles(resolvedSharedPayloads));
    router.replace(paths.project(projectId));
  }

  if (imageCount === 0) {
    return (
      <Page title="Add images" backHref="/">
        <EmptyState
          icon={Images}
          title="No images arrived"
          description="Select them in the other app again, then choose Share and Taptrail."
        />
      </Page>
    );
  }
  return (
    <Page title={`Add ${formatCount(imageCount, "image")} to…`} backHref="/">
      {resolvedSharedPayloads.length > 0 ? (
        <ProjectChooser onChoose={addToProject} />
      ) : (
        <LoadingState />
      )}
    </Page>
  );
}
