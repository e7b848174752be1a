import { isRestorable } from "@taptrail/core/edits/apply-edits";
import { describeScreens } from "@taptrail/core/screens/delete";
import { formatRelativeTime } from "@taptrail/core/text/format";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { LIMITS } from "@taptrail/protocol/limits";
import History from "lucide-react-native/icons/history";
import type { ReactNode } from "react";
import { useProject } from "@/data/page-scope";
import { useApplyEdits } from "@/data/use-apply-edits";
import { ScreenRowList } from "@/features/screen-picker/screen-row-list";
import { SmallThumbnail } from "@/features/screen-picker/small-thumbnail";
import { CardRow } from "@/ui/card";
import { Button } from "@/ui/controls/button";
import { Sheet } from "@/ui/overlays/sheet";
import { EmptyState } from "@/ui/states";
import { Text } from "@/ui/text";
import { useNow } from "@/ui/use-now";

const EXPLANATION = `Deleted screens stay here for ${LIMITS.restoreDays} days, and come back with their hotspots and links.`;

export function DeletedScreensSheet({ onClose }: { onClose(): void }): ReactNode {
  const tables = useProject((view) => view.tables);
  const applyEdits = useApplyEdits();
  const now = useNow();
  const deletedScreens = [...tables.screen.values()]
    .filter((screen): screen is Screen & { deletedAt: string } => isRestorable(screen, now))
    .sort(
      (first, second) =>
        second.deletedAt.localeCompare(first.deletedAt) || first.order - second.order,
    );

  function restoreScreens(screens: Screen[]): void {
    applyEdits(
      screens.map(({ id }) => ({ op: "restore", entity: "screen", id })),
      { undoMessage: `Restored ${describeScreens(screens)}` },
    );
  }

  return (
    <Sheet title="Recently deleted screens" width={480} onClose={onClose}>
      {deletedScreens.length === 0 ? (
        <EmptyState icon={History} title="No deleted screens" description={EXPLANATION} />
      ) : (
        <>
          <Text size="label" tone="muted">
            {EXPLANATION}
          </Text>
          <ScreenRowList
            items={deletedScreens}
            renderRow={(screen) => (
              <CardRow
                key={screen.id}
                title={screen.name}
                description={`Deleted ${formatRelativeTime(screen.deletedAt, now)}`}
                leading={<SmallThumbnail image={screen} />}
                actions={
                  <Button
                    label="Restore"
                    aria-label={`Restore ${screen.name}`}
                    onPress={() => restoreScreens([screen])}
                  />
                }
              />
            )}
          />
          {deletedScreens.length > 1 && (
            <Button label="Restore all" onPress={() => restoreScreens(deletedScreens)} />
          )}
        </>
      )}
    </Sheet>
  );
}
