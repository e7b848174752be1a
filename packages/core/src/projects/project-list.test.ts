import { expect, test } from "vitest";
import {
  countProjectsByFolder,
  listDeletedItems,
  listFolderContents,
  searchOrgContents,
} from "./project-list";

const ROW_DEFAULTS = { parentId: null, folderId: null, deletedAt: null, updatedAt: "2027-01-01" };

/** A row's name is also its id. */
function buildTables({ folders = [], projects = [] }) {
  const buildTable = (rows) =>
    new Map(rows.map((row) => [row.name, { ...ROW_DEFAULTS, id: row.name, ...row }]));
  return { folder: buildTable(folders), project: buildTable(projects) };
}

function listNames({ folders, projects }) {
  return [...folders, ...projects].map((row) => row.name);
}

test("folders are in natural order", () => {
  const tables = buildTables({ folders: [{ name: "Sprint 10" }, { name: "sprint 2" }] });

  expect(listNames(listFolderContents(tables, null))).toEqual(["sprint 2", "Sprint 10"]);
});

test("the last edited project comes first", () => {
  const tables = buildTables({
    projects: [{ name: "Old" }, { name: "New", updatedAt: "2027-01-02" }],
  });

  expect(listNames(listFolderContents(tables, null))).toEqual(["New", "Old"]);
});

test("the contents of a deleted folder are listed in its parent", () => {
  const tables = buildTables({
    folders: [
      { name: "Clients" },
      { name: "Acme", parentId: "Clients", deletedAt: "2027-01-01" },
      { name: "Drafts", parentId: "Acme" },
    ],
    projects: [{ name: "Shop", folderId: "Acme" }],
  });

  expect(listNames(listFolderContents(tables, "Clients"))).toEqual(["Drafts", "Shop"]);
});

test("a folder counts the live projects of its subfolders", () => {
  const tables = buildTables({
    folders: [{ name: "Clients" }, { name: "Acme", parentId: "Clients" }],
    projects: [
      { name: "Shop", folderId: "Acme" },
      { name: "Pitch", folderId: "Clients" },
      { name: "Old", folderId: "Acme", deletedAt: "2027-01-01" },
    ],
  });

  expect(Object.fromEntries(countProjectsByFolder(tables))).toEqual({ Clients: 2, Acme: 1 });
});

test("search looks inside folders", () => {
  const tables = buildTables({
    folders: [{ name: "Cafés" }],
    projects: [{ name: "CAFE menu", folderId: "Cafés" }, { name: "Shop" }],
  });

  expect(listNames(searchOrgContents(tables, "cafe"))).toEqual(["Cafés", "CAFE menu"]);
});

test("only the deletions of the last 30 days are listed", () => {
  const tables = buildTables({
    folders: [{ name: "Yesterday", deletedAt: "2027-01-31" }],
    projects: [
      { name: "Live" },
      { name: "29 days", deletedAt: "2027-01-03" },
      { name: "31 days", deletedAt: "2027-01-01" },
    ],
  });

  const items = listDeletedItems(tables, Date.parse("2027-02-01"));

  expect(items.map(({ row }) => row.name)).toEqual(["Yesterday", "29 days"]);
});
