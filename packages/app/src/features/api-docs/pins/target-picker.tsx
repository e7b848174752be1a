import { formatEndpoint } from "@taptrail/core/api-docs/endpoint";
import type { ScreenUsage } from "@taptrail/core/api-docs/pins";
import { formatCount } from "@taptrail/core/text/format";
import type { Endpoint } from "@taptrail/protocol/entities/endpoint";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { useState, type ReactNode } from "react";
import { useProject } from "@/data/page-scope";
import { ScreenPicker } from "@/features/screen-picker/screen-picker";
import { Sheet, SheetActions } from "@/ui/overlays/sheet";
import { Text } from "@/ui/text";
import { ScreenTargets } from "./screen-targets";

interface TargetPickerProps {
  endpoint: Endpoint;
  usages: readonly ScreenUsage[];
  onClose(): void;
}

/** Pins `endpoint` in two steps: a screen by its thumbnail, then that screen or its hotspots. */
export function TargetPicker({ endpoint, usages, onClose }: TargetPickerProps): ReactNode {
  const screensById = useProject((view) => view.screensById);
  const [screenId, setScreenId] = useState<string | null>(null);
  const screen = screenId === null ? undefined : screensById.get(screenId);
  const captions = new Map(
    usages.map((usage) => [usage.screen.id, formatCount(usage.targets.length, "pin")]),
  );
  return (
    <Sheet title={`Pin ${formatEndpoint(endpoint)}`} width={640} onClose={onClose}>
      <Text tone="muted">
        {screen ? `What makes this call on ${screen.name}?` : "Which screen uses it?"}
      </Text>
      {screen ? (
        <ScreenTargets screen={screen} endpointId={endpoint.id} />
      ) : (
        <ScreenPicker
          label="Screens"
          selectedIds={[]}
          describeScreen={({ id }) => captions.get(id)}
          onPick={setScreenId}
        />
      )}
      <SheetActions
        buttons={[
          screen !== undefined && {
            label: "All screens",
            icon: ArrowLeft,
            onPress: () => setScreenId(null),
          },
          { label: "Done", variant: "primary", onPress: onClose },
        ]}
      />
    </Sheet>
  );
}
