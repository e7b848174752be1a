import { MEMBERS, type AccessRow } from "./access-row";

export const rows: AccessRow[] = [
  {
    route: "GET /projects/:id/export.zip",
    allowed: MEMBERS,
    buildRequest: ({ projectId }) => ({ path: `/projects/${projectId}/export.zip` }),
  },
];
