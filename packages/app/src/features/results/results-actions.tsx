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
import { IconButton } from "@/ui/controls/button";
import { CopyButton } from "@/ui/controls/copy-button";
import { Spinner } from "@/ui/icon";
import { MenuButton } from "@/ui/overlays/menu";
import { Sheet } from "@/ui/overlays/sheet";
import { useResults } from "./results-queries";
import { RoundMenu } from "./rounds/round-menu";
import { ShareReportButton } from "./share-report";
import { PublishedTaskCard, TestLinkCard, useTestUrl } from "./test-details";
import { useCsvExport } from "./use-csv-export";
import { useIsSplitLayout } from "./use-is-split-layout";

/** The header's controls. What has no room as a button goes into the menu. */
export function ResultsActions({ test }: { test: Test }): ReactNode {
  const hasButtons = useIsSplitLayout();
  const url = useTestUrl(test);
  const canManage = usePermission("results.manage");
  const hasSessions = Boolean(useResults(test).data?.sessionCount);
  const csvExport = useCsvExport(test);
  const commands = useTestCommands(test, () => router.dismissTo(paths.tests(test.projectId)));
  const [areDetailsOpen, setAreDetailsOpen] = useState(false);
  const isLive = test.status === "live";

  const detailsLabel = test.steps.length > 1 ? "Show steps" : "Show task";
  const showDetails: Command = {
    id: "details",
    label: isLive ? `${detailsLabel} and tester link` : detailsLabel,
    icon: Info,
    run: () => setAreDetailsOpen(true),
  };
  const exportCsv: Command | false = canManage && {
    id: "export-csv",
    label: "Export CSV",
    icon: Download,
    isDisabled: csvExport.isPending,
    run: () => csvExport.mutate(),
  };
  const { rename, runAgain, close } = commands;
  const menuCommands = [showDetails, rename, runAgain, exportCsv, close, commands.delete];
  useCommands("Test", menuCommands);

  return (
    <>
      {(csvExport.isPending || close?.isDisabled) && <Spinner />}
      <StatusPill test={test} />
      {hasButtons && <RoundMenu test={test} />}
      {isLive && hasButtons && <CopyButton label="Copy tester link" text={url} />}
      {isLive && !hasButtons && (
        <IconButton icon={Link} label="Show tester link" onPress={showDetails.run} />
      )}
      {hasButtons && canManage && (
        <ShareReportButton test={test} variant={hasSessions ? "primary" : "secondary"} />
      )}
      <MenuButton title={test.title} label="Test actions" commands={menuCommands} />
      {areDetailsOpen && (
        <Sheet title={test.title} width={540} onClose={() => setAreDetailsOpen(false)}>
          {isLive && <TestLinkCard test={test} />}
          <PublishedTaskCard test={test} />
        </Sheet>
      )}
    </>
  );
}
