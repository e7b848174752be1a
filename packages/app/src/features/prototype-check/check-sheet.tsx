import type { Finding } from "@taptrail/core/flow/check";
import { findReachableScreens } from "@taptrail/core/flow/reachability";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useState, type ReactNode } from "react";
import { useProjectView } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { ScreenPickerSheet } from "@/features/screen-picker/screen-picker-sheet";
import { ScreenRowList } from "@/features/screen-picker/screen-row-list";
import { LabeledGroup } from "@/ui/card";
import { Button } from "@/ui/controls/button";
import { Sheet } from "@/ui/overlays/sheet";
import { EmptyState } from "@/ui/states";
import { FINDING_GROUP_TITLES } from "./describe-finding";
import { FindingRow } from "./finding-row";

interface CheckSheetProps {
  findings: Finding[];
  onClose(): void;
}

export function CheckSheet({ findings, onClose }: CheckSheetProps): ReactNode {
  const view = useProjectView();
  const [orphan, setOrphan] = useState<Screen | null>(null);
  const kinds = [...new Set(findings.map((finding) => finding.kind))];

  function openPage(href: string): void {
    onClose();
    router.push(href);
  }

  if (orphan) {
    const reachableScreens = findReachableScreens(view, view.project.startScreenId);
    return (
      <ScreenPickerSheet
        title={`Which screen should lead to ${orphan.name}?`}
        screens={view.screens.filter((screen) => reachableScreens.has(screen.id))}
        onPick={(screenId) => openPage(paths.editor(view.project.id, screenId))}
        onClose={() => setOrphan(null)}
      />
    );
  }
  const compareButton = (
    <Button
      variant="ghost"
      tone="accent"
      label="Compare"
      onPress={() => openPage(paths.compare(view.project.id))}
    />
  );
  return (
    <Sheet title="Prototype check" width={520} onClose={onClose}>
      {findings.length === 0 && (
        <EmptyState
          icon={CircleCheck}
          title="Ready to play"
          description="Every screen can be reached, every hotspot is linked and there are no dead ends."
        />
      )}
      {kinds.map((kind) => (
        <LabeledGroup
          key={kind}
          title={FINDING_GROUP_TITLES[kind]}
          action={kind === "needs-check" && compareButton}
        >
          <ScreenRowList
            items={findings.filter((finding) => finding.kind === kind)}
            renderRow={(finding) => (
              <FindingRow
                key={"hotspot" in finding ? finding.hotspot.id : finding.screen.id}
                finding={finding}
                onOpen={openPage}
                onChooseLinkSource={() => setOrphan(finding.screen)}
              />
            )}
          />
        </LabeledGroup>
      ))}
    </Sheet>
  );
}
