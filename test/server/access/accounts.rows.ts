import { randomUUID } from "node:crypto";
import { createMember } from "../../support/accounts";
import { generateEmail, inviteMember } from "../../support/mail";
import {
  ADMINS,
  EVERYONE,
  MEMBERS,
  SIGNED_IN,
  type AccessFixture,
  type AccessRow,
} from "./access-row";

async function createMemberPath({ server, owner }: AccessFixture) {
  return `/memberships/${(await createMember(server, owner.orgId, "viewer")).membershipId}`;
}

async function createInvitationPath({ owner }: AccessFixture) {
  return `/memberships/${(await inviteMember(owner)).id}`;
}

export const rows: AccessRow[] = [
  {
    route: "POST /auth/email",
    allowed: EVERYONE,
    buildRequest: () => ({ path: "/auth/email", body: { email: generateEmail() } }),
  },
  ...["/auth/providers", "/auth/social/callback"].map((path) => ({
    route: `GET ${path}`,
    allowed: EVERYONE,
    buildRequest: () => ({ path }),
  })),
  {
    route: "POST /auth/social/callback",
    allowed: EVERYONE,
    buildRequest: () => ({ path: "/auth/social/callback" }),
  },
  ...["/auth/social/start", "/auth/social"].map((path) => ({
    route: `POST ${path}`,
    allowed: EVERYONE,
    allowedStatus: 422,
    buildRequest: () => ({ path, body: {} }),
  })),
  {
    route: "POST /auth/account-status",
    allowed: EVERYONE,
    buildRequest: ({ owner }) => ({
      path: "/auth/account-status",
      body: { userId: owner.user.id },
    }),
  },
  {
    route: "POST /auth/sign-out",
    allowed: SIGNED_IN,
    signsOut: true,
    buildRequest: () => ({ path: "/auth/sign-out" }),
  },

  ...["/me", "/me/devices", "/me/invitations", "/me/deletion-preview", "/orgs"].map((path) => ({
    route: `GET ${path}`,
    allowed: SIGNED_IN,
    buildRequest: () => ({ path }),
  })),
  {
    route: "PATCH /me",
    allowed: SIGNED_IN,
    buildRequest: () => ({ path: "/me", body: { displayName: "Renamed" } }),
  },
  {
    route: "POST /me/email",
    allowed: SIGNED_IN,
    buildRequest: () => ({ path: "/me/email", body: { email: generateEmail() } }),
  },
  {
    route: "DELETE /me/devices/:id",
    allowed: [],
    async buildRequest({ owner }) {
      const [device] = (await owner.request("GET", "/me/devices")).body.items;
      return { path: `/me/devices/${device.id}` };
    },
  },
  {
    route: "DELETE /me",
    allowed: SIGNED_IN,
    allowedStatus: 422,
    buildRequest: () => ({ path: "/me", body: { confirmation: "wrong" } }),
  },

  {
    route: "POST /orgs",
    allowed: SIGNED_IN,
    buildRequest: () => ({ path: "/orgs", body: { id: randomUUID(), name: "New org" } }),
  },
  {
    route: "PATCH /orgs/:id",
    allowed: ADMINS,
    buildRequest: ({ owner }) => ({ path: `/orgs/${owner.orgId}`, body: { name: "Renamed" } }),
  },
  {
    route: "DELETE /orgs/:id",
    allowed: ADMINS,
    deletesOrg: true,
    buildRequest: ({ owner }) => ({ path: `/orgs/${owner.orgId}` }),
  },
  {
    route: "GET /orgs/:id/activity",
    allowed: MEMBERS,
    buildRequest: ({ owner }) => ({ path: `/orgs/${owner.orgId}/activity` }),
  },
  {
    route: "GET /orgs/:id/memberships",
    allowed: MEMBERS,
    buildRequest: ({ owner }) => ({ path: `/orgs/${owner.orgId}/memberships` }),
  },
  {
    route: "POST /memberships",
    allowed: ADMINS,
    buildRequest: ({ owner }) => ({
      path: "/memberships",
      body: { orgId: owner.orgId, invitedEmail: generateEmail(), role: "viewer" },
    }),
  },
  {
    route: "POST /memberships/:id/resend",
    allowed: ADMINS,
    buildRequest: async (fixture) => ({ path: `${await createInvitationPath(fixture)}/resend` }),
  },
  {
    route: "POST /memberships/:id/accept",
    allowed: [],
    buildRequest: async (fixture) => ({ path: `${await createInvitationPath(fixture)}/accept` }),
  },
  {
    route: "PATCH /memberships/:id",
    allowed: ADMINS,
    buildRequest: async (fixture) => ({
      path: await createMemberPath(fixture),
      body: { role: "editor" },
    }),
  },
  {
    route: "DELETE /memberships/:id",
    allowed: ADMINS,
    buildRequest: async (fixture) => ({ path: await createMemberPath(fixture) }),
  },
];
