import { router } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { useProjectSettings } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { Page } from "@/layout/page";
import { Button } from "@/ui/controls/button";
import { EmptyState } from "@/ui/states";

export function MissingTestPage(): ReactNode {
  const project = useProjectSettings();
  const testsHref = paths.tests(project.id);
  return (
    <Page title="Test" subtitle={project.name} backHref={testsHref}>
      <EmptyState
        icon={SearchX}
        title="This test isn't available"
        description="It may have been deleted."
      >
        <Button label="Go to Tests" onPress={() => router.dismissTo(testsHref)} />
      </EmptyState>
    </Page>
  );
}
