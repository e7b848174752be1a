import { expect, test } from "vitest";
import { createMember } from "../support/accounts";
import { createRandom, type Random } from "../support/random";
import { useTestServer } from "../support/use-test-server";
import { ACCESS_TABLE, createAccessOrg } from "../server/access/access-table";

const MUTATION_COUNT = 15;
const MALFORMED_VALUES = [
  null,
  true,
  -1,
  0,
  0.5,
  2 ** 31,
  1e308,
  "",
  " ",
  "\0",
  "\ud800",
  "x".repeat(5000),
  "' or 1=1 --",
  "00000000-0000-0000-0000-000000000000",
  [],
  [null],
  {},
  JSON.parse('{"__proto__": {"role": "admin"}}'),
];
const MALFORMED_BODIES = [
  ["application/json", '{"id":'],
  ["application/json", "[".repeat(50_000) + "]".repeat(50_000)],
  ["application/json; charset=koi8-r", "{}"],
  ["text/plain", "text"],
  ["multipart/form-data", "no boundary"],
  [
    "multipart/form-data; boundary=x",
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut',
  ],
];
const MALFORMED_PARAMETERS = ["%00", "%E0%A4%A", "x".repeat(3000), "..%2F..%2Fx"];

const server = await useTestServer();
const sharedOrg = await createAccessOrg(server);

/** Replaces one value anywhere in `value`. */
function mutateValue(value, random: Random) {
  const keys = typeof value === "object" && value !== null ? Object.keys(value) : [];
  if (keys.length === 0 || random.nextBoolean(0.1)) return random.pickItem(MALFORMED_VALUES);
  const key = random.pickItem(keys);
  return Object.assign(structuredClone(value), { [key]: mutateValue(value[key], random) });
}

function listMalformedRequests(route, { path, body }) {
  const [method, pattern] = route.split(" ");
  const random = createRandom(route);
  const paths = MALFORMED_PARAMETERS.flatMap((parameter) => [
    pattern.replace(/:\w+/g, parameter),
    `${path.split("?")[0]}?cursor=${parameter}`,
  ]);
  const mutationCount = body === undefined || body instanceof FormData ? 0 : MUTATION_COUNT;
  const mutatedBodies = Array.from({ length: mutationCount }, () => [
    "application/json",
    JSON.stringify(mutateValue(body, random)),
  ]);
  const bodies = method === "GET" ? [] : [...mutatedBodies, ...MALFORMED_BODIES];
  return [
    ...bodies.map(([type, text]) => ({ method, path, type, text })),
    ...paths.map((malformedPath) => ({ method, path: malformedPath })),
  ];
}

async function countChanges() {
  return (await server.context.database.$client.query("select sum(version) from projects")).rows[0]
    .sum;
}

test.each(ACCESS_TABLE)(
  "$route answers malformed requests with no 500 and no partial write",
  async ({ route, deletesOrg, buildRequest }) => {
    const { orgId, createFixture } = deletesOrg ? await createAccessOrg(server) : sharedOrg;
    const { token } = await createMember(server, orgId, "admin");
    const failures = [];
    for (const { method, path, type = "text/plain", text } of listMalformedRequests(
      route,
      await buildRequest(await createFixture()),
    )) {
      const changeCount = await countChanges();
      const headers = { Authorization: `Bearer ${token}`, "Content-Type": type };
      const response = await fetch(server.url + path, {
        method,
        headers,
        body: text,
        redirect: "manual",
      });
      await response.arrayBuffer();
      const hasPartialWrite = response.status >= 400 && changeCount !== (await countChanges());
      if (response.status >= 500 || hasPartialWrite)
        failures.push(`${response.status} ${path.slice(0, 100)} ${text?.slice(0, 300)}`);
    }
    expect(failures).toEqual([]);
  },
);
