import { revokeShareLinkRoute, type ShareLink } from "@taptrail/protocol/routes/sharing";
import type { ReactNode } from "react";
import { useProjectSettings } from "@/data/page-scope";
import { Divider } from "@/ui/card";
import { Button } from "@/ui/controls/button";
import { getErrorMessage } from "@/ui/error-message";
import { confirmAction } from "@/ui/overlays/confirm";
import { Column, Row } from "@/ui/stack";
import { Notice } from "@/ui/states";
import { Text } from "@/ui/text";
import { LinkCard } from "./link-card";
import { PasswordSetting } from "./password-setting";
import { useLinkMutation } from "./use-share-links";

interface LinkSettingsProps {
  link: ShareLink;
  isDisabled: boolean;
  onRevoked(): void;
}

/** One active link, with its password and Revoke. */
export function LinkSettings({ link, isDisabled, onRevoked }: LinkSettingsProps): ReactNode {
  const project = useProjectSettings();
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
      <LinkCard url={link.url} title={project.name} />
      <Column gap={12}>
        <Divider />
        <PasswordSetting link={link} isDisabled={isDisabled} />
        <Divider />
        <Row gap={16}>
          <Column fill>
            <Text size="small" tone="muted">
              Revoking ends access for everyone at once.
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
