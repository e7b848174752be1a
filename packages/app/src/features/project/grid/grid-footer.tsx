import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePermission, useProject } from "@/data/page-scope";
import { useApplyEdits } from "@/data/use-apply-edits";
import { Button } from "@/ui/controls/button";
import { PlainView } from "@/ui/plain-view";
import { promptNewSection } from "../commands/prompt-name";

export function GridFooter({ padding }: { padding: number }): ReactNode {
  const { project } = useProject();
  const applyEdits = useApplyEdits();
  const canEdit = usePermission("content.write");
  const { bottom } = useSafeAreaInsets();
  return (
    <PlainView
      style={{ flexDirection: "row", paddingLeft: padding - 12, paddingBottom: padding + bottom }}
    >
      {canEdit && (
        <Button
          variant="ghost"
          tone="muted"
          icon={Plus}
          label="New section"
          onPress={() => promptNewSection(project.id, (createEdit) => applyEdits([createEdit]))}
        />
      )}
    </PlainView>
  );
}
