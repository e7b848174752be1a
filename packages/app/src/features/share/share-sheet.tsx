import { createShareLinkRoute, type ShareLink } from "@taptrail/protocol/routes/sharing";
import { setStringAsync } from "expo-clipboard";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Link from "lucide-react-native/icons/link";
import { useState, type ReactNode } from "react";
import { useIsOnline } from "@/data/account";
import { useProject } from "@/data/page-scope";
import { generateId } from "@/platform/generate-id";
import { getErrorMessage } from "@/ui/error-message";
import { Sheet, SheetActions } from "@/ui/overlays/sheet";
import { showToast } from "@/ui/overlays/toast";
import { ErrorState, Notice, Skeleton } from "@/ui/states";
import { Text } from "@/ui/text";
import { LinkSettings } from "./link-settings";
import { useLinkMutation, useShareLinks } from "./use-share-links";

/** Safari refuses the clipboard once a request has outlasted the tap. Copy is then one tap away. */
async function copyNewLink({ url }: ShareLink): Promise<void> {
  showToast((await setStringAsync(url)) ? "Link created and copied" : "Link created");
}

function CreateLinkAction({ isDisabled }: { isDisabled: boolean }): ReactNode {
  const projectId = useProject().project.id;
  // A retry sends the same id, so a lost reply cannot leave a second link behind.
  const [id] = useState(generateId);
  const { mutate, isPending, error } = useLinkMutation(async (backend) => {
    const link = await backend.call(createShareLinkRoute, { body: { id, projectId } });
    void copyNewLink(link);
    return link;
  });
  return (
    <>
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      <SheetActions
        buttons={[
          {
            label: "Create link",
            variant: "primary",
            icon: Link,
            disabled: isDisabled,
            isPending,
            onPress: mutate,
          },
        ]}
      />
    </>
  );
}

function ShareLinks(): ReactNode {
  const { data: links, error, refetch } = useShareLinks();
  const isOffline = !useIsOnline();
  if (!links)
    return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton height={48} />;
  return (
    <>
      {isOffline && (
        <Notice
          icon={CloudOff}
          message="You're offline. Connect to create, change or revoke a link."
        />
      )}
      {links.map((link) => (
        <LinkSettings key={link.id} link={link} isDisabled={isOffline} />
      ))}
      {links.length === 0 && <CreateLinkAction isDisabled={isOffline} />}
    </>
  );
}

export function ShareSheet({ onClose }: { onClose(): void }): ReactNode {
  return (
    <Sheet title="Share prototype" width={520} onClose={onClose}>
      <Text tone="muted">
        Anyone with the link can play the latest screens in a browser, with no account.
      </Text>
      <ShareLinks />
    </Sheet>
  );
}
