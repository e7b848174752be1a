import {
  revokeShareLinkRoute,
  updateShareLinkRoute,
  type ShareLink,
} from "@taptrail/protocol/routes/sharing";
import type { ReactNode } from "react";
import { useOrg, useProjectSettings } from "@/data/page-scope";
import { useMembers } from "@/features/members/use-members";
import { Divider } from "@/ui/card";
import { Button } from "@/ui/controls/button";
import { Switch } from "@/ui/controls/switch";
import { getErrorMessage } from "@/ui/error-message";
import { confirmAction } from "@/ui/overlays/confirm";
import { Column, Row } from "@/ui/stack";
import { Notice } from "@/ui/states";
import { Text } from "@/ui/text";
import { useNow } from "@/ui/use-now";
import { describeCreator, describeOptions } from "./describe-link";
import { LinkCard } from "./link-card";
import { PasswordSetting } from "./password-setting";
import { useLinkMutation } from "./use-share-links";

interface LinkSettingsProps {
  link: ShareLink;
  isDisabled: boolean;
  onEditOptions(): void;
  onRevoked(): void;
}

function CommentsSetting({
  link,
  isDisabled,
}: Pick<LinkSettingsProps, "link" | "isDisabled">): ReactNode {
  const { mutate, isPending, error } = useLinkMutation((backend, commentsEnabled: boolean) =>
    backend.call(updateShareLinkRoute, { params: { id: link.id }, body: { commentsEnabled } }),
  );
  return (
    <>
      <Switch
        label="Allow comments"
        value={link.commentsEnabled}
        disabled={isDisabled || isPending}
        onChange={mutate}
      />
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
    </>
  );
}

/** One active link, with its settings and Revoke. */
export function LinkSettings({
  link,
  isDisabled,
  onEditOptions,
  onRevoked,
}: LinkSettingsProps): ReactNode {
  const project = useProjectSettings();
  const { data: members } = useMembers(useOrg().id);
  const now = useNow();
  const isExpired = link.expiresAt !== null && Date.parse(link.expiresAt) <= now;
  const { mutate, isPending, error } = useLinkMutation(async (backend) => {
    const revokedLink = await backend.call(revokeShareLinkRoute, { params: { id: link.id } });
    onRevoked();
    return revokedLink;
  });

  async function revokeLink(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Revoke this link?",
      message:
        "It stops working at once for everyone who has it. You can create a new link afterwards.",
      confirmLabel: "Revoke",
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  }

  return (
    <>
      {isExpired && (
        <Notice
          tone="warning"
          message="This link has expired. Give it a new expiry under Options."
        />
      )}
      <LinkCard url={link.url} title={project.name} />
      <Column gap={12}>
        <Divider />
        <Row gap={16}>
          <Column gap={2} fill>
            <Text numberOfLines={2}>{link.name ?? "Name, screens and expiry"}</Text>
            <Text size="small" tone="muted">
              {describeOptions(link, now)}
            </Text>
          </Column>
          <Button label="Options" disabled={isDisabled} onPress={onEditOptions} />
        </Row>
        <CommentsSetting link={link} isDisabled={isDisabled} />
        <PasswordSetting link={link} isDisabled={isDisabled} />
        <Divider />
        <Row gap={16}>
          <Column fill>
            <Text size="small" tone="muted">
              {describeCreator(link, members, now)}
            </Text>
          </Column>
          <Button
            label="Revoke link"
            tone="danger"
            disabled={isDisabled}
            isPending={isPending}
            onPress={revokeLink}
          />
        </Row>
        {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      </Column>
    </>
  );
}
