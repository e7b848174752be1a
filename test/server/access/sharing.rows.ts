import { readPlayerBundle } from "@taptrail/server/sharing/player-assets";
import { createShareLink } from "../../support/play-project";
import { EDITORS, EVERYONE, type AccessFixture, type AccessRow } from "./access-row";

const PASSWORD = "open sesame";

function withLockedLink(buildRequest) {
  return async (fixture: AccessFixture) =>
    buildRequest(await createShareLink(fixture.owner, fixture.projectId, PASSWORD), fixture);
}

export const rows: AccessRow[] = [
  {
    route: "GET /projects/:id/share-links",
    allowed: EDITORS,
    buildRequest: ({ projectId }) => ({ path: `/projects/${projectId}/share-links` }),
  },
  {
    route: "POST /share-links",
    allowed: EDITORS,
    buildRequest: ({ projectId }) => ({ path: "/share-links", body: { projectId } }),
  },
  {
    route: "PATCH /share-links/:id",
    allowed: EDITORS,
    buildRequest: withLockedLink(({ id }) => ({
      path: `/share-links/${id}`,
      body: { password: null },
    })),
  },
  {
    route: "DELETE /share-links/:id",
    allowed: EDITORS,
    buildRequest: withLockedLink(({ id }) => ({ path: `/share-links/${id}` })),
  },
  {
    route: "GET /s/:token",
    allowed: EVERYONE,
    buildRequest: withLockedLink(({ token }) => ({ path: `/s/${token}` })),
  },
  {
    route: "POST /s/:token/unlock",
    allowed: EVERYONE,
    buildRequest: withLockedLink(({ token }) => ({
      path: `/s/${token}/unlock`,
      body: { password: PASSWORD },
    })),
  },
  // A member's token is no substitute for the link's password.
  {
    route: "GET /s/:token/prototype",
    allowed: [],
    buildRequest: withLockedLink(({ token }) => ({ path: `/s/${token}/prototype` })),
  },
  {
    route: "GET /s/:token/events",
    allowed: [],
    buildRequest: withLockedLink(({ token }) => ({ path: `/s/${token}/events` })),
  },
  {
    route: "GET /s/:token/media/:key/:name",
    allowed: [],
    buildRequest: withLockedLink(({ token }, { imageKey }) => ({
      path: `/s/${token}/media/${imageKey}/tile-0`,
    })),
  },
  {
    route: "GET /player/:name",
    allowed: EVERYONE,
    buildRequest: async () => ({ path: (await readPlayerBundle("link")).scriptUrl }),
  },
];
