import type { Screen } from "@taptrail/protocol/entities/screen";
import { groupBy } from "../collections/group-by";
import { formatCount } from "../text/format";
import type { SuggestedLink, Suggestion } from "./suggestion";

const REASONS: Record<Suggestion["kind"], string> = {
  "tab-bar": "In the tab bar",
  "top-bar": "In the top navigation",
  sidebar: "In the sidebar",
  back: "Returns to the previous screen",
  close: "Returns to the previous screen",
  logo: "A logo usually leads home",
  header: "Stays in place while the screen scrolls",
  name: "Matches that screen's name",
  title: "Matches that screen's title",
  next: "The next screen in order",
};

interface Description {
  title: string;
  detail: string;
}

export interface SuggestionGroup {
  id: string;
  title: string;
  suggestions: Suggestion[];
}

function listScreens({ links, bars }: Suggestion): Screen[] {
  return [...new Set((links.length > 0 ? links : bars).map(({ screen }) => screen))];
}

export function listTargets({ links }: Suggestion): Screen[] {
  return [...new Set(links.flatMap(({ target }) => target ?? []))];
}

/** "22 links", or "3 fixed bars" when `suggestions` hold no link. */
export function describeAmount(suggestions: readonly Suggestion[]): string {
  const linkCount = suggestions.flatMap(({ links }) => links).length;
  const barCount = suggestions.flatMap(({ bars }) => bars).length;
  return linkCount === 0 && barCount > 0
    ? formatCount(barCount, "fixed bar")
    : formatCount(linkCount, "link");
}

function getLinkTitle({ label, target }: SuggestedLink, kind: Suggestion["kind"]): string {
  if (target && kind === "logo") return `The logo goes to ${target.name}`;
  if (target) return `${label ? `“${label}”` : "This tab"} goes to ${target.name}`;
  if (label) return `“${label}” goes back`;
  return kind === "close" ? "Close button" : "Back arrow";
}

/** One of the controls of `suggestion`. */
export function describeLink(link: SuggestedLink, suggestion: Suggestion): Description {
  const screenCount = listScreens(suggestion).length;
  const reason = REASONS[suggestion.kind];
  return {
    title: getLinkTitle(link, suggestion.kind),
    detail: screenCount > 1 ? `On ${screenCount} screens. ${reason}` : reason,
  };
}

export function describeSuggestion(suggestion: Suggestion): Description {
  const { kind, links, bars } = suggestion;
  const screens = formatCount(listScreens(suggestion).length, "screen");
  const itemCount = new Set(links.map(({ key }) => key)).size;
  if (!links[0]) return { title: "Top bar", detail: `Fixed as the header on ${screens}` };
  if (kind === "top-bar")
    return { title: "Top navigation", detail: `${formatCount(itemCount, "item")} on ${screens}` };
  if (kind !== "tab-bar") return describeLink(links[0], suggestion);
  const footerNote = bars.length > 0 ? ", fixed as the footer" : "";
  return {
    title: "Tab bar",
    detail: `${formatCount(itemCount, "tab")} on ${screens}${footerNote}`,
  };
}

/** The sections of the review: what several screens share, then each screen's own, then the doubtful. */
export function groupSuggestions(suggestions: readonly Suggestion[]): SuggestionGroup[] {
  const confident = suggestions.filter(({ isConfident }) => isConfident);
  const byScreen = groupBy(confident, (suggestion) => {
    const screens = listScreens(suggestion);
    return screens.length === 1 ? screens[0] : undefined;
  });
  return [
    { id: "shared", title: "On several screens", suggestions: byScreen.get(undefined) ?? [] },
    ...[...byScreen].flatMap(([screen, own]) =>
      screen ? { id: screen.id, title: screen.name, suggestions: own } : [],
    ),
    {
      id: "less-sure",
      title: "Less sure",
      suggestions: suggestions.filter(({ isConfident }) => !isConfident),
    },
  ].filter((group) => group.suggestions.length > 0);
}
