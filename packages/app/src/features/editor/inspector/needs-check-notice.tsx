import { buildDeleteEdits, buildKeepEdits } from "@taptrail/core/editor/hotspot-edits";
import { formatCount } from "@taptrail/core/text/format";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { useApplyEdits } from "@/data/use-apply-edits";
import { Button } from "@/ui/controls/button";
import { Column, Row } from "@/ui/stack";
import { Notice } from "@/ui/states";
import { useEditor } from "../state/editor-context";

/** Asks about the selected hotspots whose controls were not found. Renders nothing without any. */
export function NeedsCheckNotice(): ReactNode {
  const hotspots = useEditor().selection.filter((hotspot) => hotspot.needsCheck);
  const applyEdits = useApplyEdits();
  if (hotspots.length === 0) return null;
  const message =
    hotspots.length === 1
      ? "Its button wasn't found in the new image. Drag it to the right place, or:"
      : `${hotspots.length} of their buttons weren't found in the new image. Drag them to the right place, or:`;
  const undoMessage = `Deleted ${formatCount(hotspots.length, "hotspot")}`;
  return (
    <Column>
      <Notice tone="warning" icon={SearchX} message={message} />
      <Row>
        <Button fill label="Keep here" onPress={() => applyEdits(buildKeepEdits(hotspots))} />
        <Button
          fill
          label="Delete here"
          onPress={() => applyEdits(buildDeleteEdits(hotspots), { undoMessage })}
        />
      </Row>
    </Column>
  );
}
