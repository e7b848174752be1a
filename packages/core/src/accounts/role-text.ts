import { ROLES, type Role } from "@taptrail/protocol/roles";

interface RoleText {
  label: string;
  /** The role inside a sentence, with its article. */
  phrase: string;
  description: string;
}

export const ROLE_TEXT: Record<Role, RoleText> = {
  admin: {
    label: "Admin",
    phrase: "an admin",
    description: "Admins edit everything and manage members.",
  },
  editor: {
    label: "Editor",
    phrase: "an editor",
    description: "Editors build, share and test prototypes.",
  },
  viewer: {
    label: "Viewer",
    phrase: "a viewer",
    description: "Viewers play prototypes and read API docs.",
  },
};

export const ROLE_OPTIONS = ROLES.map((role) => ({ ...ROLE_TEXT[role], value: role }));
