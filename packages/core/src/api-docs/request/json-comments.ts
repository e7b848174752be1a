import stripJsonComments from "strip-json-comments";

/** Removes comments, and the commas and empty lines that they leave. Text without one is unchanged. */
export function removeJsonComments(text: string): string {
  if (!/(?<!:)\/\/|\/\*/.test(text) || stripJsonComments(text) === text) return text;
  return stripJsonComments(text, { whitespace: false, trailingCommas: true })
    .split("\n")
    .map((line) => line.trimEnd())
    .filter((line) => line !== "")
    .join("\n");
}
