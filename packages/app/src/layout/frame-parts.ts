import type { Org } from "@taptrail/protocol/accounts";
import { createContext, type ComponentType, type ReactNode } from "react";
import { useRequiredContext } from "@/data/required-context";
import type { Command, CommandList } from "@/ui/command";

interface OrgProps {
  org: Org | undefined;
}

export interface DrawerFrameProps extends OrgProps {
  /** False on a page that has no drawer. */
  isEnabled: boolean;
  children: ReactNode;
}

/** The parts of the page frame that compose features. `shell/` provides them. */
export interface FrameParts {
  Sidebar: ComponentType<OrgProps & { width: number }>;
  /** Opens the drawer on an edge swipe, or on a press of the DrawerButton inside it. */
  DrawerFrame: ComponentType<DrawerFrameProps>;
  DrawerButton: ComponentType;
  PageCommands: ComponentType<OrgProps>;
  OfflineBadge: ComponentType;
  SaveStateCaption: ComponentType;
}

export const FramePartsContext = createContext<FrameParts | null>(null);

export function useFrameParts(): FrameParts {
  return useRequiredContext(FramePartsContext, "AccountLayout");
}

export interface ProjectCommandSet {
  playCommand: Command;
  /** False when the user's role lacks the permission. */
  shareCommand: Command | false;
  exportCommand: Command | false;
  menuCommands: CommandList;
}

export interface ProjectCommandsProps {
  children(commands: ProjectCommandSet): ReactNode;
}

/** Separate from FrameParts, so that Share and Export stay out of the web app's first load. */
export interface ProjectParts {
  /** For the project's tabs. */
  ProjectCommands?: ComponentType<ProjectCommandsProps>;
  /** For the pages of one screen. */
  ShareButton?: ComponentType;
}

export const ProjectPartsContext = createContext<ProjectParts | null>(null);
