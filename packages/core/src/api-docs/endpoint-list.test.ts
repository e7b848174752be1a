import { expect, test } from "vitest";
import { formatEndpoint } from "./endpoint";
import { filterGroups, groupEndpoints } from "./endpoint-list";

const groups = groupEndpoints([
  { id: "1", method: "DELETE", path: "/orders", tag: "orders", summary: "" },
  { id: "2", method: "GET", path: "/health", tag: "", summary: "" },
  { id: "3", method: "GET", path: "/orders", tag: "Orders", summary: "" },
  { id: "4", method: "GET", path: "/menu", tag: "Catalogue", summary: "List the café's drinks" },
]);

const listLabels = (endpointGroups) =>
  endpointGroups.map(({ tag, endpoints }) => [tag, ...endpoints.map(formatEndpoint)]);

test("groups by tag whatever its case, with untagged endpoints last", () => {
  expect(listLabels(groups)).toEqual([
    ["Catalogue", "GET /menu"],
    ["Orders", "GET /orders", "DELETE /orders"],
    ["", "GET /health"],
  ]);
});

test("a search matches words from the method and the summary together", () => {
  expect(listLabels(filterGroups(groups, "get cafe"))).toEqual([["Catalogue", "GET /menu"]]);
});

test("leaves out the excluded endpoints", () => {
  expect(listLabels(filterGroups(groups, "", new Set(["2", "3", "4"])))).toEqual([
    ["Orders", "DELETE /orders"],
  ]);
});
