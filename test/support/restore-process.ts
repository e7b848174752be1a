import { afterAll, vi } from "vitest";

// Test files share a process, so each file's changes to it are reverted when the file ends.

const initialEnvironment = { ...process.env };

afterAll(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
  vi.unstubAllGlobals();
  for (const name of Object.keys(process.env)) delete process.env[name];
  Object.assign(process.env, initialEnvironment);
});
