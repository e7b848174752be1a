import { runInNewContext } from "node:vm";

/**
 * Lists what would throw when `worklet` runs on a phone's UI runtime, from the code and closure that
 * the Babel plugin attached to it. `libraryExports` are worklets only in the libraries' native builds.
 */
export function listWorkletFaults(worklet, libraryExports: Set<unknown>): string[] {
  const visited = new Set(libraryExports);

  function inspectValue(value, path: string): string[] {
    if (Object(value) !== value || value._isReanimatedSharedValue || visited.has(value)) return [];
    visited.add(value);
    if (typeof value !== "function")
      return Object.entries(value).flatMap(([key, child]) => inspectValue(child, `${path}.${key}`));
    if (!value.__initData) return [`${path} is not a worklet`];

    const body = value.__initData.code.replace(/const\{[^}]*\}=this\.__closure;/, "");
    return Object.entries(value.__closure).flatMap(([name, captured]) => {
      const capturedPath = `${path} > ${name}`;
      // The plugin turns function declarations into constants, which are not hoisted.
      if (captured === undefined && body.includes(`${name}(`))
        return [`${capturedPath} is captured before it is defined`];
      const isOnlyScheduled = !body.replaceAll(`scheduleOnRN(${name}`, "").includes(name);
      return isOnlyScheduled ? [] : inspectValue(captured, capturedPath);
    });
  }
  return inspectValue(worklet, worklet.name);
}

/** Rebuilds `value` as the UI runtime does: each worklet from its code string, in an empty global scope. */
export function copyToUiRuntime(value) {
  if (typeof value === "function") {
    const context = { __closure: copyToUiRuntime(value.__closure) };
    context._recur = runInNewContext(`(${value.__initData.code})`).bind(context);
    return context._recur;
  }
  if (Array.isArray(value)) return value.map(copyToUiRuntime);
  if (Object(value) !== value) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [key, copyToUiRuntime(child)]),
  );
}
