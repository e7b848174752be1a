import { parseServerUrl } from "@taptrail/core/accounts/server-url";
import { ApiError } from "@taptrail/protocol/errors";
import { getHealthRoute } from "@taptrail/protocol/routes/health";
import * as z from "@taptrail/protocol/zod";
import type { ReactNode } from "react";
import { useServices } from "@/data/services";
import { OpenTestLinkButton } from "@/features/tester/open-test-link";
import { EntryFrame } from "./entry-frame";
import { SingleFieldForm } from "./single-field-form";

const HEALTH_TIMEOUT_MS = 10_000;

interface ServerStepProps {
  currentUrl: string | null;
  onConnect(serverUrl: string): void;
  onCancel(): void;
}

/** Points the phone app at a team's server. The web app always uses its own origin. */
export function ServerStep({ currentUrl, onConnect, onCancel }: ServerStepProps): ReactNode {
  const { createBackend } = useServices();

  async function connectToServer(text: string): Promise<void> {
    const serverUrl = parseServerUrl(text);
    if (!serverUrl) throw new ApiError("invalid", "Enter an address, like taptrail.company.com");
    try {
      await createBackend({ serverUrl }).call(getHealthRoute, {}, { timeoutMs: HEALTH_TIMEOUT_MS });
    } catch {
      throw new ApiError(
        "unavailable",
        `No Taptrail server answered at ${serverUrl}. Check the address and your connection.`,
      );
    }
    onConnect(serverUrl);
  }

  return (
    <EntryFrame
      title="Connect to your team"
      description="Enter the address where your team opens Taptrail in a browser."
      hasBanner
      onBack={currentUrl ? onCancel : undefined}
      footer={<OpenTestLinkButton />}
    >
      <SingleFieldForm
        label="Server address"
        placeholder="taptrail.company.com"
        defaultValue={currentUrl ?? ""}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        schema={z.string()}
        submitLabel="Connect"
        onSubmit={connectToServer}
      />
    </EntryFrame>
  );
}
