import { suggestLinks } from "@taptrail/core/suggestions/suggest-links";
import type { Suggestion } from "@taptrail/core/suggestions/suggestion";
import { useDeferredValue, useMemo } from "react";
import { useIsOnline } from "@/data/account";
import { usePermission, useProject, useProjectScope, useProjectView } from "@/data/page-scope";
import { useReadings, useReadingsQuery } from "@/data/use-readings";
import { useUploadCount } from "@/features/images/use-uploads";

/** The number of screens that the server is about to read. Offline, no progress can be shown. */
export function usePendingCount(): number {
  const projectId = useProjectScope().id;
  const storedCount = useReadingsQuery(projectId).data?.pendingCount ?? 0;
  const uploadCount = useUploadCount(projectId);
  // With READ_SCREENS off, the server has no readings and counts no screens.
  const isReaderEnabled = useReadings().size + storedCount > 0;
  return useIsOnline() && isReaderEnabled ? storedCount + uploadCount : 0;
}

export interface SuggestionOffer {
  /** The confident ones. */
  suggestions: Suggestion[];
  pendingCount: number;
}

/** What the card above the screens offers, or null when there is no card. */
export function useSuggestionOffer(): SuggestionOffer | null {
  const canEdit = usePermission("content.write");
  // Suggestions read the whole project, so they follow after the edit itself has been rendered.
  const view = useDeferredValue(useProjectView());
  const readings = useReadings();
  const pendingCount = usePendingCount();
  const suggestions = useMemo(
    () => (canEdit ? suggestLinks(view, readings).filter(({ isConfident }) => isConfident) : []),
    [canEdit, view, readings],
  );
  // A new export of screens that are already linked is read without a word.
  const isReadingNewScreens = useProject(
    ({ screens, hotspotsByScreenId }) =>
      pendingCount > 0 &&
      screens.length > 1 &&
      screens.some(
        ({ id, imageKey }) => !readings.has(imageKey) && !hotspotsByScreenId.get(id)?.length,
      ),
  );
  const hasLinks = suggestions.some(({ links }) => links.length > 0);
  return canEdit && (hasLinks || isReadingNewScreens) ? { suggestions, pendingCount } : null;
}
