import { ADMINS, type AccessRow } from "./access-row";

export const rows: AccessRow[] = [
  {
    route: "GET /orgs/:id/storage",
    allowed: ADMINS,
    buildRequest: ({ owner }) => ({ path: `/orgs/${owner.orgId}/storage` }),
  },
  {
    route: "POST /orgs/:id/storage/purge",
    allowed: ADMINS,
    buildRequest: ({ owner }) => ({ path: `/orgs/${owner.orgId}/storage/purge` }),
  },
];
