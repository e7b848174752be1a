import { randomUUID } from "node:crypto";
import { saveVersion } from "../../support/versions";
import { EDITORS, MEMBERS, type AccessRow, type Actor } from "./access-row";

function buildRow(route: string, allowed: Actor[], body?: object): AccessRow {
  return {
    route,
    allowed,
    async buildRequest({ owner, projectId }) {
      const { id } = await saveVersion(owner, projectId);
      return { path: route.split(" ")[1]!.replace(":id", id), body };
    },
  };
}

export const rows: AccessRow[] = [
  {
    route: "GET /projects/:id/versions",
    allowed: MEMBERS,
    buildRequest: ({ projectId }) => ({ path: `/projects/${projectId}/versions` }),
  },
  {
    route: "POST /versions",
    allowed: EDITORS,
    buildRequest: ({ projectId }) => ({
      path: "/versions",
      body: { id: randomUUID(), projectId, name: "First draft" },
    }),
  },
  buildRow("GET /versions/:id", MEMBERS),
  buildRow("PATCH /versions/:id", EDITORS, { name: "Renamed" }),
  buildRow("DELETE /versions/:id", EDITORS),
  buildRow("POST /versions/:id/restore", EDITORS),
];
