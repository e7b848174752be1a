import Activity from "lucide-react-native/icons/activity";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Users from "lucide-react-native/icons/users";
import { paths } from "@/data/paths";

/** An org's top-level pages, for the sidebar and the command palette. */
export const ORG_PAGES = [
  {
    label: "Projects",
    icon: LayoutGrid,
    getHref: paths.projects,
    pattern: /^\/org\/[^/]+($|\/folder|\/deleted)/,
  },
  {
    label: "Activity",
    icon: Activity,
    getHref: paths.activity,
    pattern: /^\/org\/[^/]+\/activity/,
  },
  { label: "Members", icon: Users, getHref: paths.members, pattern: /^\/org\/[^/]+\/members/ },
];
