import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ProjectView } from "../documents/project-view";
import { listOutgoingLinks } from "../flow/links";
import { formatCount } from "../text/format";

/** The name of one screen, or the count of several. */
export function describeScreens(screens: readonly Screen[]): string {
  return screens[0] && screens.length === 1
    ? screens[0].name
    : formatCount(screens.length, "screen");
}

/** Sentences on what deleting `screens` does to the others; empty when it does nothing to them. */
export function listDeletionEffects(view: ProjectView, screens: readonly Screen[]): string[] {
  const deletedIds = new Set<string | null>(screens.map((screen) => screen.id));
  const remainingScreens = view.screens.filter((screen) => !deletedIds.has(screen.id));
  const links = remainingScreens
    .flatMap((screen) => listOutgoingLinks(view, screen.id))
    .filter((link) => deletedIds.has(link.targetId));

  const effects: string[] = [];
  if (links.length > 0) {
    const sourceIds = new Set(links.map((link) => link.sourceId));
    const sources = describeScreens(remainingScreens.filter((screen) => sourceIds.has(screen.id)));
    const hotspotCount = links.filter((link) => link.hotspot).length;
    const counts = Object.entries({ hotspot: hotspotCount, timer: links.length - hotspotCount })
      .filter(([, count]) => count > 0)
      .map(([noun, count]) => formatCount(count, noun));
    effects.push(`This will unlink ${counts.join(" and ")} on ${sources}.`);
  }
  if (deletedIds.has(view.project.startScreenId) && remainingScreens[0])
    effects.push(`${remainingScreens[0].name} will become the start screen.`);
  return effects;
}
