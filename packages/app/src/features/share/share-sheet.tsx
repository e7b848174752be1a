import { createShareLinkRoute, type ShareLink } from "@taptrail/protocol/routes/sharing";
import type { LucideIcon } from "lucide-react-native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import Check from "lucide-react-native/icons/check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Link from "lucide-react-native/icons/link";
import Link2Off from "lucide-react-native/icons/link-2-off";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { useBackend, useOfflineCause } from "@/data/account";
import { useOrg, useProjectScope } from "@/data/page-scope";
import { useMembers } from "@/features/members/use-members";
import { copyText } from "@/platform/copy-text";
import { generateId } from "@/platform/generate-id";
import { Card, CardRow } from "@/ui/card";
import type { ButtonProps } from "@/ui/controls/button";
import { getErrorMessage } from "@/ui/error-message";
import { Sheet, SheetActions } from "@/ui/overlays/sheet";
import { ErrorState, Notice, Skeleton } from "@/ui/states";
import { Text } from "@/ui/text";
import { useNow } from "@/ui/use-now";
import { describeCreator, describeOptions, getLinkName, isExpired } from "./describe-link";
import { LinkOptionsForm } from "./link-options-form";
import { LinkSettings } from "./link-settings";
import { StartScreenNotice } from "./start-screen-notice";
import { useLinkMutation, useShareLinks } from "./use-share-links";

/** A message that holds only while the project has exactly the links in `linkIds`. */
interface Outcome {
  message: string;
  linkIds: string[];
}

interface LinkActionsProps {
  hasLinks: boolean;
  isDisabled: boolean;
  backButton: ButtonProps | false;
  onCreated(link: ShareLink, isCopied: boolean): void;
}

function LinkActions({ hasLinks, isDisabled, backButton, onCreated }: LinkActionsProps): ReactNode {
  const backend = useBackend();
  const projectId = useProjectScope().id;
  // A retry sends the same id, so a lost reply cannot leave a second link behind.
  const [id, setId] = useState(generateId);
  const { mutate, isPending, error } = useLinkMutation(
    (_backend, request: Promise<ShareLink>) => request,
  );

  function createLink(): void {
    const body = { id, projectId, commentsEnabled: true };
    // The request starts here, because a browser takes a clipboard write only during the press.
    const request = backend.call(createShareLinkRoute, { body });
    const copying = copyText(request.then((link) => link.url));
    mutate(request, {
      onSuccess(link) {
        setId(generateId());
        onCreated(link, false);
        void copying.then((isCopied) => isCopied && onCreated(link, true));
      },
    });
  }

  const appearance = hasLinks
    ? { label: "New link", icon: Plus }
    : ({ label: "Create link", icon: Link, variant: "primary" } as const);
  return (
    <>
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      <SheetActions
        buttons={[
          backButton,
          { ...appearance, disabled: isDisabled, isPending, onPress: createLink },
        ]}
      />
    </>
  );
}

function getLinkIcon({ expiresAt, hasPassword }: ShareLink, now: number): LucideIcon {
  if (isExpired(expiresAt, now)) return Link2Off;
  return hasPassword ? LockKeyhole : Link;
}

function LinkList({ links, onOpen }: { links: ShareLink[]; onOpen(id: string): void }): ReactNode {
  const { data: members } = useMembers(useOrg().id);
  const now = useNow();
  return (
    <Card>
      {links.map((link) => (
        <CardRow
          key={link.id}
          icon={getLinkIcon(link, now)}
          title={getLinkName(link)}
          description={`${describeOptions(link, now)}\n${describeCreator(link, members, now)}`}
          onPress={() => onOpen(link.id)}
        />
      ))}
    </Card>
  );
}

function ShareLinks({ links }: { links: ShareLink[] }): ReactNode {
  const isDisabled = useOfflineCause() !== null;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [editedLink, setEditedLink] = useState<ShareLink | null>(null);
  // Shown inline, because a toast would cover the sheet's controls on a phone.
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const linkIds = links.map(({ id }) => id);
  const link = links.length === 1 ? links[0] : links.find(({ id }) => id === selectedId);
  // The only link stays open when a colleague adds another.
  if (link && link.id !== selectedId) setSelectedId(link.id);

  function showCreatedLink({ id }: ShareLink, isCopied: boolean): void {
    const message = isCopied ? "Link created and copied" : "Link created";
    setSelectedId(id);
    setOutcome({ message, linkIds: [...new Set([...linkIds, id])] });
  }

  if (editedLink)
    return (
      <LinkOptionsForm
        link={editedLink}
        isDisabled={isDisabled}
        onClose={() => setEditedLink(null)}
      />
    );
  return (
    <>
      <Text tone="muted">Anyone with a link can play it in a browser, with no account.</Text>
      {(link || links.length === 0) && <StartScreenNotice link={link} />}
      {outcome?.linkIds.join() === linkIds.join() && (
        <Notice tone="success" icon={Check} message={outcome.message} />
      )}
      {link && (
        <LinkSettings
          key={link.id}
          link={link}
          isDisabled={isDisabled}
          onEditOptions={() => setEditedLink(link)}
          onRevoked={() =>
            setOutcome({ message: "Link revoked", linkIds: linkIds.filter((id) => id !== link.id) })
          }
        />
      )}
      {!link && links.length > 0 && (
        <LinkList
          links={links}
          onOpen={(id) => {
            setOutcome(null);
            setSelectedId(id);
          }}
        />
      )}
      <LinkActions
        hasLinks={links.length > 0}
        isDisabled={isDisabled}
        backButton={
          link !== undefined &&
          links.length > 1 && {
            label: "All links",
            icon: ArrowLeft,
            onPress: () => setSelectedId(null),
          }
        }
        onCreated={showCreatedLink}
      />
    </>
  );
}

function ShareLinksLoader(): ReactNode {
  const { data: links, error, refetch } = useShareLinks();
  const offlineCause = useOfflineCause();
  if (!links)
    return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton height={140} />;
  return (
    <>
      {offlineCause !== null && (
        <Notice
          icon={CloudOff}
          message={`${offlineCause} Creating, changing or revoking a link needs a connection.`}
        />
      )}
      <ShareLinks links={links} />
    </>
  );
}

export function ShareSheet({ onClose }: { onClose(): void }): ReactNode {
  return (
    <Sheet title="Share prototype" width={520} onClose={onClose}>
      <ShareLinksLoader />
    </Sheet>
  );
}
