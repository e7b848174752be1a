import type { ComponentType } from "react";
import type { ProjectParts } from "@/layout/frame-parts";
import type { PAGE_GROUP as PROJECT_GROUP } from "./project-pages";
import type { PAGE_GROUP as SCREEN_GROUP } from "./screen-pages";

type ScreenPageName = keyof typeof SCREEN_GROUP.pages;

export type PageName = ScreenPageName | keyof typeof PROJECT_GROUP.pages;

export interface PageGroup {
  pages: Partial<Record<PageName, ComponentType>>;
  parts: ProjectParts;
}

export interface PageGroupState {
  module?: PageGroup;
  error?: Error;
}

const SCREEN_PAGE_NAMES: Record<ScreenPageName, true> = {
  EditorPage: true,
  ScreenCommentsPage: true,
};

export function isScreenPage(name: PageName): boolean {
  return name in SCREEN_PAGE_NAMES;
}
