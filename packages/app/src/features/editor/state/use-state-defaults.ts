import { buildUpdateEdits } from "@taptrail/core/editor/hotspot-edits";
import { MIN_STATE_SIMILARITY, STATE_CHANGE_DEFAULTS } from "@taptrail/core/editor/link-defaults";
import { compareSignatures } from "@taptrail/core/images/image-similarity";
import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { useAccount, useClient } from "@/data/account";
import { useProjectScope, useProjectStore } from "@/data/page-scope";
import { createSignatureReader } from "@/features/add-screens/screen-signatures";

type ApplyStateDefaults = (hotspots: Hotspot[], source: Screen, target: Screen) => Promise<void>;

/**
 * Returns a function to call right after linking `hotspots`. If both screens look nearly the same,
 * it extends that undo step with the defaults of a state change. The link itself waits for no image.
 */
export function useStateDefaults(): ApplyStateDefaults {
  const account = useAccount();
  const { history } = useClient();
  const scope = useProjectScope();
  const projectStore = useProjectStore();

  return async (hotspots, source, target) => {
    if (hotspots.length === 0) return;
    const linkStep = history.state.getState()[scope.id]?.undo.at(-1);
    const [first, second] = await Promise.all([source, target].map(createSignatureReader(account)));
    const isSimilar = first && second && compareSignatures(first, second) >= MIN_STATE_SIMILARITY;
    const isLatestStep = history.state.getState()[scope.id]?.undo.at(-1) === linkStep;
    const linkedRows = (projectStore.getView().hotspotsByScreenId.get(source.id) ?? []).filter(
      (row) => row.targetId === target.id && hotspots.some(({ id }) => id === row.id),
    );
    if (isSimilar && isLatestStep && linkedRows.length > 0)
      history.applyEdits(scope, buildUpdateEdits(linkedRows, STATE_CHANGE_DEFAULTS), linkStep);
  };
}
