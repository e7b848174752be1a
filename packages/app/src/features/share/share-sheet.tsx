import { createShareLinkRoute } from "@taptrail/protocol/routes/sharing";
import { setStringAsync } from "expo-clipboard";
import Check from "lucide-react-native/icons/check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Link from "lucide-react-native/icons/link";
import { useState, type ReactNode } from "react";
import { useOfflineCause } from "@/data/account";
import { useProjectScope } from "@/data/page-scope";
import { generateId } from "@/platform/generate-id";
import { getErrorMessage } from "@/ui/error-message";
import { Sheet, SheetActions } from "@/ui/overlays/sheet";
import { ErrorState, Notice, Skeleton } from "@/ui/states";
import { Text } from "@/ui/text";
import { LinkSettings } from "./link-settings";
import { StartScreenNotice } from "./start-screen-notice";
import { useLinkMutation, useShareLinks } from "./use-share-links";

interface CreateLinkActionProps {
  isDisabled: boolean;
  onCreated(isCopied: boolean): void;
}

function CreateLinkAction({ isDisabled, onCreated }: CreateLinkActionProps): ReactNode {
  const projectId = useProjectScope().id;
  // A retry sends the same id, so a lost reply cannot leave a second link behind.
  const [id] = useState(generateId);
  const { mutate, isPending, error } = useLinkMutation(async (backend) => {
    const link = await backend.call(createShareLinkRoute, { body: { id, projectId } });
    // Safari refuses the clipboard once a request has outlasted the tap.
    void setStringAsync(link.url).then(onCreated);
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
  const offlineCause = useOfflineCause();
  const isOffline = offlineCause !== null;
  // Shown inline, because a toast would cover the sheet's controls on a phone.
  const [successMessage, setSuccessMessage] = useState<string | null>(null);
  if (!links)
    return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton height={48} />;
  return (
    <>
      {isOffline && (
        <Notice
          icon={CloudOff}
          message={`${offlineCause} Creating, changing or revoking a link needs a connection.`}
        />
      )}
      {successMessage ? <Notice tone="success" icon={Check} message={successMessage} /> : null}
      {links.map((link) => (
        <LinkSettings
          key={link.id}
          link={link}
          isDisabled={isOffline}
          onRevoked={() => setSuccessMessage("Link revoked")}
        />
      ))}
      {links.length === 0 && (
        <CreateLinkAction
          isDisabled={isOffline}
          onCreated={(isCopied) =>
            setSuccessMessage(isCopied ? "Link created and copied" : "Link created")
          }
        />
      )}
    </>
  );
}

export function ShareSheet({ onClose }: { onClose(): void }): ReactNode {
  return (
    <Sheet title="Share prototype" width={520} onClose={onClose}>
      <Text tone="muted">
        Anyone with the link can play the latest screens in a browser, with no account.
      </Text>
      <StartScreenNotice />
      <ShareLinks />
    </Sheet>
  );
}
