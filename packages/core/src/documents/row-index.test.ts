import fc from "fast-check";
import { expect, test } from "vitest";
import {
  buildHotspot,
  buildScreen,
  buildUpdate,
  commitToDocument,
  createProjectDocument,
} from "../../../../test/support/edits";
import { forkMap } from "./layered-map";
import { selectProjectView } from "./project-view";
import { createRowIndexer } from "./row-index";

const rowArbitrary = fc
  .record({
    index: fc.nat(120),
    sharedId: fc.constantFrom(null, "a", "b"),
    deletedAt: fc.constantFrom(null, null, "2027"),
  })
  .map(({ index, ...fields }) => ({ ...fields, id: `${index}`, screenId: `${index % 7}` }));

/** Calls `check` after each batch of writes, with the forked table and a Map of the same writes. */
function checkAfterWrites(check) {
  const batches = fc.array(fc.array(rowArbitrary, { maxLength: 12 }), { minLength: 25 });
  const property = fc.property(batches, (rowBatches) => {
    const expectedTable = new Map();
    let table = new Map();
    for (const rows of rowBatches) {
      table = forkMap(table, rows.length);
      for (const row of rows) [table, expectedTable].forEach((map) => map.set(row.id, row));
      check(table, expectedTable);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 20 });
}

const listLiveMatches = (table, field, key) =>
  [...table.values()].filter((row) => row.deletedAt === null && row[field] === key);

test("a forked map has the entries and order of a Map", () => {
  checkAfterWrites((table, expectedTable) =>
    expect([table.size, ...table]).toEqual([expectedTable.size, ...expectedTable]),
  );
});

test("writing to a fork leaves its source unchanged", () => {
  const source = forkMap(new Map([["a", 1]]), 1);
  source.set("b", 2);
  forkMap(source, 1).set("b", 3);
  expect(Object.fromEntries(source)).toEqual({ a: 1, b: 2 });
});

test("an index by a constant key lists live rows in table order", () => {
  const indexRows = createRowIndexer((row) => row.screenId);
  checkAfterWrites((table, expectedTable) =>
    expect(indexRows(table).get("3") ?? []).toEqual(
      listLiveMatches(expectedTable, "screenId", "3"),
    ),
  );
});

test("an index follows rows whose key changes", () => {
  const indexRows = createRowIndexer((row) => row.sharedId);
  checkAfterWrites((table, expectedTable) =>
    expect(new Set(indexRows(table).get("a"))).toEqual(
      new Set(listLiveMatches(expectedTable, "sharedId", "a")),
    ),
  );
});

test("a hotspot edit keeps the identity of the screen list", () => {
  const emptyDocument = createProjectDocument();
  const screen = buildScreen(emptyDocument.scope.id);
  const hotspot = buildHotspot(screen.id);
  const before = commitToDocument(emptyDocument, [screen, hotspot]);
  const after = commitToDocument(before, [buildUpdate("hotspot", hotspot.id, { x: 0.2 })]);
  expect(selectProjectView(after).screens).toBe(selectProjectView(before).screens);
});
