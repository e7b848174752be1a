import { zipSync } from "fflate";
import { expect, test } from "vitest";
import { ZIP_LIMITS } from "./image-problem";
import { listZipEntries } from "./zip-archive";

const CONTENT = Uint8Array.of(1, 2, 3);
const createArchive = (paths) => zipSync(Object.fromEntries(paths.map((path) => [path, CONTENT])));

/** Overwrites the unpacked size that the archive's directory states for its only entry. */
function setStatedSize(archive, size) {
  const bytes = Buffer.from(archive);
  bytes.writeUInt32LE(size, bytes.lastIndexOf("PK\x01\x02") + 24);
  return bytes;
}

test("entries keep their paths and content", () => {
  const entries = listZipEntries(createArchive(["Cart/Menü.png", "Search\\Home.png"]));
  expect(entries.map((entry) => [entry.path, entry.readBytes()])).toEqual([
    ["Cart/Menü.png", CONTENT],
    ["Search/Home.png", CONTENT],
  ]);
});

test("what archivers add is skipped", () => {
  const entries = listZipEntries(
    createArchive(["Cart/", "Cart/.DS_Store", "__MACOSX/Cart/._a.png", "Cart/a.png"]),
  );
  expect(entries.map(({ path }) => path)).toEqual(["Cart/a.png"]);
});

test("an entry never inflates past its stated size", () => {
  const [entry] = listZipEntries(setStatedSize(zipSync({ "a.png": new Uint8Array(100_000) }), 10));
  expect(entry.readBytes()).toHaveLength(10);
});

test.each([
  ["damaged", createArchive(["a.png"]).subarray(0, -10)],
  ["zip-empty", createArchive([])],
  [
    "zip-too-many-files",
    createArchive(Array.from({ length: ZIP_LIMITS.fileCount + 1 }, (_, index) => `${index}.png`)),
  ],
  [
    "zip-too-many-bytes",
    setStatedSize(zipSync({ "a.png": CONTENT }, { level: 0 }), ZIP_LIMITS.byteCount + 1),
  ],
])("an archive is refused as %s", (problem, archive) => {
  expect(listZipEntries(archive)).toEqual({ problem });
});
