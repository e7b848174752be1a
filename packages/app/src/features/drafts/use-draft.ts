import { Draft, type DraftSource } from "@taptrail/client/drafts/draft";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useClient } from "@/data/account";

/** Opens the draft of the first `source`. Give the component `source.key` as its key. */
export function useDraft<Values extends object>(source: DraftSource<Values>): Draft<Values> {
  const client = useClient();
  const [draft] = useState(() => new Draft(client, source));
  useEffect(() => draft.open(), [draft]);
  useEffect(() => {
    if (!source.isAutosaved) return;
    // The pause may never end once the app is in the background, or its tab is closing.
    const subscription = AppState.addEventListener("change", () => draft.save());
    return () => subscription.remove();
  }, [draft, source.isAutosaved]);
  return draft;
}
