import { parseTestLink } from "@taptrail/core/recording/test-link";
import { ApiError } from "@taptrail/protocol/errors";
import * as z from "@taptrail/protocol/zod";
import type { ReactNode } from "react";
import { Button } from "@/ui/controls/button";
import { promptText } from "@/ui/overlays/prompt";
import { navigateToTest } from "./navigate-to-test";

function openTestLink(text: string): void {
  const link = parseTestLink(text);
  if (!link) throw new ApiError("invalid", "This isn't a test link. Paste the one you were sent.");
  navigateToTest(link);
}

function promptForTestLink(): void {
  promptText({
    title: "Take a test",
    label: "Test link",
    placeholder: "https://…/t/…",
    submitLabel: "Open",
    inputProps: { inputMode: "url", autoCapitalize: "none", autoCorrect: false },
    schema: z.string(),
    onSubmit: openTestLink,
  });
}

export function OpenTestLinkButton(): ReactNode {
  return (
    <Button variant="ghost" tone="muted" label="Open a test link" onPress={promptForTestLink} />
  );
}
