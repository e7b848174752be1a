import { createPrototype } from "@taptrail/core/play/prototype";
import { expect, test, vi } from "vitest";
import { createOutlineProject } from "../../../../test/support/outline";
import { createPublicCache } from "./public-cache";

const { view } = createOutlineProject({ Home: { links: ["Cart"] }, Cart: {} });
const buildPrototype = async () => createPrototype(view);

test("concurrent and later readers of one source share one build", async () => {
  const cache = createPublicCache();
  const build = vi.fn(buildPrototype);

  await Promise.all([cache.readPrototype("source", build), cache.readPrototype("source", build)]);
  await cache.readPrototype("source", build);

  expect(build).toHaveBeenCalledOnce();
});

test("sources with equal content share one encoded body", async () => {
  const cache = createPublicCache();

  const first = await cache.readPrototype("first", buildPrototype);
  const second = await cache.readPrototype("second", buildPrototype);

  expect(second.body).toBe(first.body);
});

test("a failed build is not cached", async () => {
  const cache = createPublicCache();
  const build = vi.fn(buildPrototype).mockRejectedValueOnce(new Error("connection refused"));
  await expect(cache.readPrototype("source", build)).rejects.toThrow("connection refused");

  expect((await cache.readPrototype("source", build)).screenIds.size).toBe(2);
});
