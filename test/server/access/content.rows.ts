import { randomUUID } from "node:crypto";
import { ENTITY_NAMES } from "@taptrail/protocol/entities/registry";
import { getListScopeKind } from "@taptrail/protocol/routes/content";
import { buildUpdate } from "../../support/edits";
import { EDITORS, EVERYONE, MEMBERS, type AccessFixture, type AccessRow } from "./access-row";

async function buildCreateBody(entity, fixture: AccessFixture) {
  const { owner, projectId, screenId, imageKey } = fixture;
  const fieldsByEntity = {
    screen: { imageKey },
    hotspot: {
      screenId,
      x: 0,
      y: 0,
      w: 0.5,
      h: 0.5,
      targetId: screenId,
      transition: "fade",
      durationMs: 300,
    },
    test: { title: "Title", task: "Task", goalScreenId: screenId },
    endpoint: { method: "GET", path: "/items", headers: [{ key: "Accept", value: "*/*" }] },
    pin: entity === "pin" && { screenId, endpointId: await createRow("endpoint", fixture) },
    environment: { variables: { base: "https://api.example.test" } },
  };
  return {
    id: randomUUID(),
    orgId: owner.orgId,
    projectId,
    name: "Name",
    ...fieldsByEntity[entity],
  };
}

async function createRow(entity, fixture: AccessFixture) {
  return (
    await fixture.owner.request("POST", `/${entity}s`, await buildCreateBody(entity, fixture))
  ).body.id;
}

function listEntityRows(entity): AccessRow[] {
  const collection = `/${entity}s`;
  const parentKind = getListScopeKind(entity);
  const createItemPath = async (fixture) => `${collection}/${await createRow(entity, fixture)}`;
  return [
    {
      route: `GET /${parentKind}s/:id${collection}`,
      allowed: MEMBERS,
      buildRequest: ({ owner, projectId }) => ({
        path: `/${parentKind}s/${parentKind === "org" ? owner.orgId : projectId}${collection}`,
      }),
    },
    {
      route: `POST ${collection}`,
      allowed: EDITORS,
      buildRequest: async (fixture) => ({
        path: collection,
        body: await buildCreateBody(entity, fixture),
      }),
    },
    {
      route: `PATCH ${collection}/:id`,
      allowed: EDITORS,
      buildRequest: async (fixture) => ({
        path: await createItemPath(fixture),
        body: { version: 1, ...(await buildCreateBody(entity, fixture)) },
      }),
    },
    {
      route: `DELETE ${collection}/:id`,
      allowed: EDITORS,
      buildRequest: async (fixture) => ({ path: await createItemPath(fixture) }),
    },
    {
      route: `POST ${collection}/:id/restore`,
      allowed: EDITORS,
      buildRequest: async (fixture) => ({ path: `${await createItemPath(fixture)}/restore` }),
    },
  ];
}

export const rows: AccessRow[] = [
  ...ENTITY_NAMES.flatMap(listEntityRows),
  { route: "GET /health", allowed: EVERYONE, buildRequest: () => ({ path: "/health" }) },
  {
    route: "GET /openapi.json",
    allowed: EVERYONE,
    buildRequest: () => ({ path: "/openapi.json" }),
  },
  {
    route: "GET /projects/:id",
    allowed: MEMBERS,
    buildRequest: ({ projectId }) => ({ path: `/projects/${projectId}` }),
  },
  {
    route: "GET /documents/:kind/:id",
    allowed: MEMBERS,
    buildRequest: ({ projectId }) => ({ path: `/documents/project/${projectId}` }),
  },
  {
    route: "POST /documents/:kind/:id/edits",
    allowed: EDITORS,
    buildRequest: ({ projectId, screenId }) => ({
      path: `/documents/project/${projectId}/edits`,
      body: { edits: [buildUpdate("screen", screenId, { name: "Renamed", headerPx: 10 })] },
    }),
  },
  {
    route: "GET /media/:key/elements",
    allowed: MEMBERS,
    buildRequest: ({ imageKey }) => ({ path: `/media/${imageKey}/elements` }),
  },
  {
    route: "POST /projects/:id/region-matches",
    allowed: EDITORS,
    buildRequest: ({ projectId, screenId }) => ({
      path: `/projects/${projectId}/region-matches`,
      body: { screenId, region: { x: 0, y: 0.9, w: 1, h: 0.1 }, anchor: "bottom" },
    }),
  },
];
