export const ROLES = ["admin", "editor", "viewer"] as const;

export type Role = (typeof ROLES)[number];

/** The role table: it drives the server's authorization and the controls that the app renders. */
const ROLES_BY_PERMISSION = {
  "content.read": ["admin", "editor", "viewer"],
  "content.write": ["admin", "editor"],
  "project.export": ["admin", "editor", "viewer"],
  "share-links.manage": ["admin", "editor"],
  "results.manage": ["admin", "editor"],
  "recordings.read": ["admin", "editor"],
  "api-panel.read": ["admin", "editor"],
  "secrets.read": ["admin", "editor"],
  "org.manage": ["admin"],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(role: Role | null, permission: Permission): boolean {
  return ROLES_BY_PERMISSION[permission].some((permittedRole) => permittedRole === role);
}
