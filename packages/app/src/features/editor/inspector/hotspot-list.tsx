import { getHotspotTargetName } from "@taptrail/core/documents/project-view";
import { describeHotspotOptions, prefixLabel } from "@taptrail/core/editor/descriptions";
import { getMarkKind } from "@taptrail/core/editor/overlay/mark-kind";
import { formatCount } from "@taptrail/core/text/format";
import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CornerUpLeft from "lucide-react-native/icons/corner-up-left";
import Globe from "lucide-react-native/icons/globe";
import Layers from "lucide-react-native/icons/layers";
import SearchX from "lucide-react-native/icons/search-x";
import SquareDashedMousePointer from "lucide-react-native/icons/square-dashed-mouse-pointer";
import TextCursorInput from "lucide-react-native/icons/text-cursor-input";
import ToggleRight from "lucide-react-native/icons/toggle-right";
import type { ReactNode } from "react";
import { useProjectView } from "@/data/page-scope";
import { Card, CardRow, LabeledGroup } from "@/ui/card";
import { Icon } from "@/ui/icon";
import { EmptyState } from "@/ui/states";
import { CommandButton } from "../commands/command-button";
import { useHotspotCommands } from "../commands/use-hotspot-commands";
import { useEditor } from "../state/editor-context";

const TARGET_ICONS = {
  screen: ArrowRight,
  back: CornerUpLeft,
  url: Globe,
  toggle: ToggleRight,
  input: TextCursorInput,
};

export function HotspotRow({
  hotspot,
  onPress,
}: {
  hotspot: Hotspot;
  onPress?(): void;
}): ReactNode {
  const view = useProjectView();
  const kind = getMarkKind(view, hotspot);
  const icons = {
    hotspot: <Icon icon={TARGET_ICONS[hotspot.targetType]} tone="accent" />,
    shared: <Icon icon={Layers} tone="shared" />,
    unlinked: <Icon icon={CircleAlert} tone="danger" />,
    needsCheck: <Icon icon={SearchX} tone="warning" />,
  };
  return (
    <CardRow
      title={prefixLabel(hotspot, getHotspotTargetName(view, hotspot))}
      description={describeHotspotOptions(view, hotspot)}
      tone={kind === "unlinked" ? "danger" : "text"}
      leading={icons[kind]}
      onPress={onPress}
    />
  );
}

/** The screen's hotspots, shown while none is selected. */
export function HotspotList(): ReactNode {
  const { hotspots, canEdit, store } = useEditor();
  const { add } = useHotspotCommands();
  const addButton = canEdit && <CommandButton command={add} />;
  if (hotspots.length === 0) {
    return (
      <EmptyState
        icon={SquareDashedMousePointer}
        title="No hotspots yet"
        description={
          canEdit
            ? "Drag over anything that should be tappable, then pick where it goes."
            : "Nothing on this screen can be tapped."
        }
      >
        {addButton}
      </EmptyState>
    );
  }
  return (
    <LabeledGroup title={formatCount(hotspots.length, "hotspot")}>
      <Card>
        {hotspots.map((hotspot) => (
          <HotspotRow
            key={hotspot.id}
            hotspot={hotspot}
            onPress={() => store.selectHotspots([hotspot.id])}
          />
        ))}
      </Card>
      {addButton}
    </LabeledGroup>
  );
}
