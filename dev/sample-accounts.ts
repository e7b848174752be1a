import type { Role } from "@taptrail/protocol/roles";

export interface SampleAccount {
  email: string;
  displayName: string;
  description: string;
}

export const SAMPLE_ACCOUNTS: Record<Role, SampleAccount> = {
  admin: {
    email: "admin@taptrail.test",
    displayName: "Sample admin",
    description: "Edits, and manages members",
  },
  editor: {
    email: "editor@taptrail.test",
    displayName: "Sample editor",
    description: "Designs, shares, tests and documents",
  },
  viewer: {
    email: "viewer@taptrail.test",
    displayName: "Sample viewer",
    description: "Plays and reads",
  },
};
