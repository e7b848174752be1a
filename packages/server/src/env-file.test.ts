import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { loadEnvFile } from "./env-file";

function loadText(text: string, environment = {}) {
  const directory = mkdtempSync(join(tmpdir(), "taptrail-env-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  writeFileSync(join(directory, ".env"), text);
  loadEnvFile(join(directory, ".env"), environment);
  return environment;
}

test.each([
  ["a line of spaces", "# Settings\n  \nSIGN_UP=invited\n"],
  ["an indented comment", "# Settings\n  # Note\nSIGN_UP=invited\n"],
  ["a byte-order mark", "\uFEFFSIGN_UP=invited\r\n"],
  ["a tab", "\tSIGN_UP=invited\t\n"],
])("a setting is read after %s", (_description, text) => {
  expect(loadText(text)).toEqual({ SIGN_UP: "invited" });
});

test("the environment takes precedence over the file", () => {
  expect(loadText("PORT=1", { PORT: "2" })).toEqual({ PORT: "2" });
});
