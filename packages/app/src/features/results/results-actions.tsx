import type { Test } from "@taptrail/protocol/entities/test";
import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import Info from "lucide-react-native/icons/info";
import Link from "lucide-react-native/icons/link";
import { useState, type ReactNode } from "react";
import { usePermission } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { StatusPill } from "@/features/tests/status-pill";
import { useTestCommands } from "@/features/tests/use-test-commands";
import { useCommands } from "@/layout/command-registry";
import type { Command } from "@/ui/command";
import { Button, IconButton } from "@/ui/controls/button";
import { CopyButton } from "@/ui/controls/copy-button";
import { MenuButton } from "@/ui/overlays/menu";
import { Sheet } from "@/ui/overlays/sheet";
import { useIsSplitLayout } from "./results-view";
import { PublishedTaskCard, TestLinkCard, useTestUrl } from "./test-details";
import { useCsvExport } from "./use-csv-export";

/** The header's controls. What has no room as a button goes into the menu. */
export function ResultsActions({ test }: { test: Test }): ReactNode {
  const hasButtons = useIsSplitLayout();
  const url = useTestUrl(test);
  const canExport = usePermission("results.manage");
  const csvExport = useCsvExport(test);
  const commands = useTestCommands(test, () => router.dismissTo(paths.tests(test.projectId)));
  const [areDetailsOpen, setAreDetailsOpen] = useState(false);
  const isLive = test.status === "live";

  const showDetails: Command = {
    id: "details",
    label: isLive ? "Show task and link" : "Show task",
    icon: Info,
    run: () => setAreDetailsOpen(true),
  };
  const exportCsv: Command | false = canExport && {
    id: "export-csv",
    label: "Export CSV",
    icon: Download,
    isDisabled: csvExport.isPending,
    run: () => csvExport.mutate(),
  };
  const menuCommands = [showDetails, commands.rename, commands.runAgain];
  const buttonCommands = [exportCsv, commands.close];
  useCommands("Test", [...menuCommands, ...buttonCommands, commands.delete]);

  return (
    <>
      <StatusPill test={test} />
      {isLive && hasButtons && <CopyButton icon={Link} label="Copy link" text={url} />}
      {isLive && !hasButtons && (
        <IconButton icon={Link} label="Show link" onPress={showDetails.run} />
      )}
      {hasButtons && exportCsv && (
        <Button
          icon={Download}
          label={exportCsv.label}
          isPending={csvExport.isPending}
          onPress={exportCsv.run}
        />
      )}
      {hasButtons && commands.close && (
        <Button
          label={commands.close.label}
          isPending={commands.close.isDisabled}
          onPress={commands.close.run}
        />
      )}
      <MenuButton
        title={test.title}
        label="Test actions"
        commands={[...menuCommands, ...(hasButtons ? [] : buttonCommands), commands.delete]}
      />
      {areDetailsOpen && (
        <Sheet title={test.title} width={540} onClose={() => setAreDetailsOpen(false)}>
          {isLive && <TestLinkCard test={test} />}
          <PublishedTaskCard test={test} />
        </Sheet>
      )}
    </>
  );
}
