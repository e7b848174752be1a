import type { Hotspot, Rect } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ScreenReading } from "@taptrail/protocol/screen-reading";
import type { Bar } from "../editor/bars";

export interface ReadScreen {
  screen: Screen;
  reading: ScreenReading;
}

export interface SuggestionPart {
  screen: Screen;
  /** What `Screen.dismissedSuggestions` stores. It outlasts a new export, and holds no text. */
  key: string;
}

/** One hotspot that could be created. */
export interface SuggestedLink extends SuggestionPart, Rect {
  label: string | null;
  /** Null goes back. */
  target: Screen | null;
  /** The links of one suggestion that have the same value become one shared hotspot. */
  shareKey: string | null;
  /** A row of the shared hotspot that the same control already has on other screens. */
  sharedHotspot?: Hotspot;
  /** Like a tab, such an item opens its screen with no transition. */
  isSidebarItem?: boolean;
}

export interface SuggestedBar extends SuggestionPart {
  bar: Bar;
  heightPx: number;
}

/** What a user accepts or dismisses with one tick. */
export interface Suggestion {
  id: string;
  kind:
    | "tab-bar"
    | "top-bar"
    | "sidebar"
    | "back"
    | "close"
    | "logo"
    | "header"
    | "name"
    | "title"
    | "next";
  isConfident: boolean;
  links: SuggestedLink[];
  bars: SuggestedBar[];
}

/** The 32-bit FNV-1a hash of `label`. */
export function createLabelKey(label: string): string {
  let hash = 0x811c9dc5;
  for (const character of label.toLowerCase())
    hash = Math.imul(hash ^ (character.codePointAt(0) ?? 0), 0x01000193);
  return `label-${(hash >>> 0).toString(36)}`;
}
