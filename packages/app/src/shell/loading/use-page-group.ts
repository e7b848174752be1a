import { isScreenPage, type PageGroupState, type PageName } from "./page-group";
import { PAGE_GROUP as PROJECT_GROUP } from "./project-pages";
import { PAGE_GROUP as SCREEN_GROUP } from "./screen-pages";

/** A phone has every page in its bundle. */
export function usePageGroup(name: PageName): PageGroupState {
  return { module: isScreenPage(name) ? SCREEN_GROUP : PROJECT_GROUP };
}
