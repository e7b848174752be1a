import { router } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { useProjectSettings } from "@/data/page-scope";
import { Button } from "@/ui/controls/button";
import { EmptyState } from "@/ui/states";
import { Page } from "./page";
import { getProjectLink } from "./parent-links";

interface MissingItemPageProps {
  noun: string;
  description?: string;
  /** The page that lists such items. */
  parentHref: string;
  /** The label of the button that opens `parentHref`. */
  actionLabel: string;
}

/** Replaces the page of a project's item that does not exist. */
export function MissingItemPage({
  noun,
  description = "It may have been deleted.",
  parentHref,
  actionLabel,
}: MissingItemPageProps): ReactNode {
  const project = useProjectSettings();
  return (
    <Page title="Not available" parents={[getProjectLink(project)]} backHref={parentHref}>
      <EmptyState icon={SearchX} title={`This ${noun} isn't available`} description={description}>
        <Button label={actionLabel} onPress={() => router.dismissTo(parentHref)} />
      </EmptyState>
    </Page>
  );
}
