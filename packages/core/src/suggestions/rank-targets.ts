import type { Hotspot, Rect } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ScreenReadings } from "@taptrail/protocol/screen-reading";
import type { ProjectView } from "../documents/project-view";
import { transferRect } from "../geometry/anchor";
import { getIntersectionOverUnion } from "../image-analysis/box-math";
import { findLabel, listPhrasesIn } from "../screen-reading/hotspot-labels";
import { isNextLabel } from "./label-links";
import { matchLabel } from "./label-match";
import { isPhoneScreen } from "./positions";
import { findHomeScreen, getTargetIndex } from "./target-index";

const WEIGHTS = {
  label: 10,
  sameControl: 6,
  nextAfterContinue: 5,
  home: 4,
  next: 2,
  recent: 1.5,
  unreached: 1,
};
const LIKELY_TARGET_COUNT = 3;
const RECENT_TARGET_COUNT = 1;
const SIGN_IN_PATTERN = /^(log ?in|sign (in|up)|register|done)\b/i;
/** Where a logo is, in fractions of the image's width. */
const LOGO_CORNERS = { phone: { right: 0.7, bottom: 0.2 }, wide: { right: 0.25, bottom: 0.1 } };

type Control = Rect & Pick<Hotspot, "id" | "screenId">;

/** A row that the server has not confirmed has version 0, and is the newest. */
function getRecency({ version }: Hotspot): number {
  return version || Number.MAX_SAFE_INTEGER;
}

function isHomeLink(control: Control, label: string, screen: Screen): boolean {
  const corner = LOGO_CORNERS[isPhoneScreen(screen) ? "phone" : "wide"];
  const bottom = ((control.y + control.h) * screen.height) / screen.width;
  const isLogo = control.x + control.w <= corner.right && bottom <= corner.bottom;
  return isLogo || SIGN_IN_PATTERN.test(label);
}

/** The screens of `view`, with the three likeliest targets of `control` first and the rest in order. */
export function rankTargets(
  view: ProjectView,
  readings: ScreenReadings,
  control: Control,
): Screen[] {
  const { screens, screensById } = view;
  const source = screensById.get(control.screenId);
  if (!source) return screens;
  const reading = readings.get(source.imageKey);
  const label = reading ? findLabel(reading, control) : null;
  const findTargets = getTargetIndex(screens)(readings);
  const links = [...view.hotspotsByScreenId.values()]
    .flat()
    .filter(({ id, targetId }) => targetId !== null && id !== control.id);
  const scores = new Map<string | null, number>();

  function addScore(screenIds: (string | null)[], weight: number): void {
    for (const id of new Set(screenIds)) scores.set(id, (scores.get(id) ?? 0) + weight);
  }

  const isSameControl = (link: Hotspot): boolean => {
    if (label !== null && link.label !== null) return label === link.label;
    const linkScreen = screensById.get(link.screenId) ?? source;
    const rect = transferRect(link, { source: linkScreen, target: source, anchor: link.anchor });
    return getIntersectionOverUnion(rect, control) > 0.7;
  };

  const phrases = reading ? listPhrasesIn(reading, control) : [];
  for (const { screen, score } of phrases.flatMap(({ text }) => matchLabel(text, findTargets)))
    scores.set(screen.id, Math.max(scores.get(screen.id) ?? 0, score * WEIGHTS.label));
  addScore(
    links.filter(isSameControl).map(({ targetId }) => targetId),
    WEIGHTS.sameControl,
  );
  if (isHomeLink(control, label ?? "", source))
    addScore([findHomeScreen(findTargets)?.id ?? view.project.startScreenId], WEIGHTS.home);

  const sourceIndex = screens.indexOf(source);
  const nextWeight = isNextLabel(label ?? "") ? WEIGHTS.nextAfterContinue : WEIGHTS.next;
  addScore([screens[sourceIndex + 1]?.id ?? null], nextWeight);
  const newestFirst = links.sort((first, second) => getRecency(second) - getRecency(first));
  const reachedIds = new Set(newestFirst.map(({ targetId }) => targetId));
  addScore([...reachedIds].slice(0, RECENT_TARGET_COUNT), WEIGHTS.recent);
  reachedIds.add(view.project.startScreenId);
  addScore(
    screens.map(({ id }) => id).filter((id) => !reachedIds.has(id)),
    WEIGHTS.unreached,
  );

  const getScore = ({ id }: Screen): number => scores.get(id) ?? 0;
  const followingFirst = [...screens.slice(sourceIndex + 1), ...screens.slice(0, sourceIndex)];
  const likeliest = followingFirst
    .sort((first, second) => getScore(second) - getScore(first))
    .slice(0, LIKELY_TARGET_COUNT);
  return [...likeliest, ...screens.filter((screen) => !likeliest.includes(screen))];
}
