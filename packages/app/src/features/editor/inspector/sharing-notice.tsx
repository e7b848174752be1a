import { describeSharing } from "@taptrail/core/editor/descriptions";
import Layers from "lucide-react-native/icons/layers";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useProjectView } from "@/data/page-scope";
import { Button } from "@/ui/controls/button";
import { Notice } from "@/ui/states";
import { useHotspotCommands } from "../commands/use-hotspot-commands";
import { useEditor } from "../state/editor-context";

/** Says that edits to the selection reach other screens. Renders nothing when they do not. */
export function SharingNotice(): ReactNode {
  const view = useProjectView();
  const { selection } = useEditor();
  const { detach } = useHotspotCommands();
  if (detach.isDisabled) return null;
  return (
    <Notice
      tone="shared"
      icon={Layers}
      message={describeSharing(view, selection)}
      action={
        <Button
          variant="ghost"
          tone="shared"
          label={detach.label}
          onPress={detach.run}
          style={styles.action}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ action: { marginVertical: -10, marginRight: -8 } });
