import { listLiveRows } from "@taptrail/core/documents/document";
import type { ProjectView } from "@taptrail/core/documents/project-view";
import type { LucideIcon } from "lucide-react-native";
import Braces from "lucide-react-native/icons/braces";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import History from "lucide-react-native/icons/history";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Smartphone from "lucide-react-native/icons/smartphone";
import Workflow from "lucide-react-native/icons/workflow";
import { paths } from "@/data/paths";

export const PROJECT_TAB_NAMES = [
  "screens",
  "flow",
  "comments",
  "tests",
  "api",
  "history",
] as const;

export type ProjectTabName = (typeof PROJECT_TAB_NAMES)[number];

interface ProjectTab {
  label: string;
  icon: LucideIcon;
  getHref(projectId: string): string;
  countItems?(view: ProjectView): number;
}

export const PROJECT_TABS: Record<ProjectTabName, ProjectTab> = {
  screens: {
    label: "Screens",
    icon: Smartphone,
    getHref: paths.project,
    countItems: (view) => view.screens.length,
  },
  flow: { label: "Flow map", icon: Workflow, getHref: paths.flowMap },
  comments: { label: "Comments", icon: MessageCircle, getHref: paths.comments },
  tests: {
    label: "Tests",
    icon: FlaskConical,
    getHref: paths.tests,
    countItems: (view) => listLiveRows(view.tables.test).length,
  },
  api: {
    label: "API",
    icon: Braces,
    getHref: paths.apiDocs,
    countItems: (view) => listLiveRows(view.tables.endpoint).length,
  },
  history: { label: "History", icon: History, getHref: paths.history },
};

/** The tab that the page at `pathname` belongs to. */
export function findProjectTab(projectId: string, pathname: string): ProjectTabName {
  return (
    PROJECT_TAB_NAMES.find(
      (name) => name !== "screens" && pathname.startsWith(PROJECT_TABS[name].getHref(projectId)),
    ) ?? "screens"
  );
}
