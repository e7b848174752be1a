import type { Test } from "@taptrail/protocol/entities/test";
import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { useProject, useProjectSettings } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { TaskCard } from "@/features/results/test-details";
import { Page } from "@/layout/page";
import { listTabLinks } from "@/layout/parent-links";
import { ScrollColumn } from "@/ui/scroll-column";
import { Notice } from "@/ui/states";

export function ReadOnlyDraftPage({ test }: { test: Test }): ReactNode {
  const project = useProjectSettings();
  const screens = useProject((view) => view.screens);
  return (
    <Page
      title={test.title}
      parents={listTabLinks(project, "tests")}
      backHref={paths.tests(project.id)}
    >
      <ScrollColumn>
        <Notice
          icon={Info}
          message="This is a draft. Results appear here once an editor publishes it."
        />
        <TaskCard test={test} screens={screens} />
      </ScrollColumn>
    </Page>
  );
}
