import type { ProjectView } from "@taptrail/core/documents/project-view";
import { describeScreens, listDeletionEffects } from "@taptrail/core/screens/delete";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { LIMITS } from "@taptrail/protocol/limits";
import type { ApplyEdits } from "@/data/use-apply-edits";
import { confirmAction } from "@/ui/overlays/confirm";

/** Asks first if other screens are affected, and offers Undo. Resolves to false if nothing was deleted. */
export async function deleteScreens(
  view: ProjectView,
  screens: Screen[],
  applyEdits: ApplyEdits,
): Promise<boolean> {
  const subject = describeScreens(screens);
  const effects = listDeletionEffects(view, screens);
  const pronoun = screens.length === 1 ? "it" : "them";
  const isConfirmed =
    effects.length === 0 ||
    (await confirmAction({
      title: `Delete ${subject}?`,
      message: `${effects.join(" ")} You can restore ${pronoun} for ${LIMITS.restoreDays} days, links intact.`,
      confirmLabel: "Delete",
      isDestructive: true,
    }));
  if (!isConfirmed) return false;
  return applyEdits(
    screens.map(({ id }) => ({ op: "delete", entity: "screen", id })),
    { undoMessage: `Deleted ${subject}` },
  );
}
