import { BAR_LABELS, BARS } from "@taptrail/core/editor/bars";
import { describeTimer } from "@taptrail/core/editor/descriptions";
import type { ReactNode } from "react";
import { useProjectView } from "@/data/page-scope";
import { Card, CardRow, LabeledGroup } from "@/ui/card";
import { CommandButton } from "../commands/command-button";
import { useNavigationCommands } from "../commands/use-navigation-commands";
import { useEditor } from "../state/editor-context";
import { HotspotRow } from "./hotspot-list";

export function HotspotDetails(): ReactNode {
  const { selection } = useEditor();
  const { openTarget } = useNavigationCommands();
  return (
    <LabeledGroup title="Goes to">
      <Card>
        {selection.map((hotspot) => (
          <HotspotRow key={hotspot.id} hotspot={hotspot} />
        ))}
      </Card>
      {!openTarget.isDisabled && <CommandButton command={openTarget} />}
    </LabeledGroup>
  );
}

export function ScreenDetails(): ReactNode {
  const view = useProjectView();
  const { screen } = useEditor();
  return (
    <Card>
      <CardRow title="Image" description={`${screen.width} × ${screen.height} px`} />
      {BARS.map((bar) => (
        <CardRow
          key={bar}
          title={BAR_LABELS[bar]}
          description={screen[bar] > 0 ? `${screen[bar]} px, fixed` : "None"}
        />
      ))}
      <CardRow
        title={screen.isLoading ? "Loading screen timer" : "Timer"}
        description={describeTimer(view, screen)}
      />
    </Card>
  );
}
