import Info from "lucide-react-native/icons/info";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePermission, useProject, useProjectSettings } from "@/data/page-scope";
import { useApplyEdits } from "@/data/use-apply-edits";
import { Button } from "@/ui/controls/button";
import { PlainView } from "@/ui/plain-view";
import { Notice } from "@/ui/states";
import { promptNewSection } from "../commands/prompt-name";

/** Tells an editor the next step, until the project has a hotspot. */
function FirstHotspotHint(): ReactNode {
  const hotspotsByScreenId = useProject((view) => view.hotspotsByScreenId);
  if ([...hotspotsByScreenId.values()].some((hotspots) => hotspots.length > 0)) return null;
  return (
    <Notice
      tone="accent"
      icon={Info}
      message="To link your screens, open one and drag over anything that should be tappable."
    />
  );
}

export function GridFooter({ padding }: { padding: number }): ReactNode {
  const project = useProjectSettings();
  const applyEdits = useApplyEdits();
  const canEdit = usePermission("content.write");
  const { bottom } = useSafeAreaInsets();
  return (
    <PlainView style={{ gap: 8, paddingHorizontal: padding, paddingBottom: padding + bottom }}>
      {canEdit && (
        <>
          <FirstHotspotHint />
          <PlainView style={{ flexDirection: "row", marginLeft: -12 }}>
            <Button
              variant="ghost"
              tone="muted"
              icon={Plus}
              label="New section"
              onPress={() => promptNewSection(project.id, (createEdit) => applyEdits([createEdit]))}
            />
          </PlainView>
        </>
      )}
    </PlainView>
  );
}
