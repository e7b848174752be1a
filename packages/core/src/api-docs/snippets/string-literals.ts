export function isAscii(text: string): boolean {
  return /^[ -~]*$/.test(text);
}

/** Replaces the control characters that a terminal or an editor would alter: all but tab and line feed. */
export function replaceControlCharacters(
  text: string,
  escapeCode: (code: number) => string,
): string {
  return text.replace(/[^\t\n -~\u0080-\uffff]/g, (character) =>
    escapeCode(character.charCodeAt(0)),
  );
}

/** A JSON string is a valid literal in both JavaScript and Python. */
export function quoteString(text: string): string {
  return JSON.stringify(text);
}

/** Escapes the content of a multi-line JavaScript or Python literal. */
export function escapeMultiline(text: string, delimiterPattern: RegExp): string {
  const escapedText = text.replaceAll("\\", "\\\\").replace(delimiterPattern, "\\$&");
  return replaceControlCharacters(
    escapedText,
    (code) => `\\x${code.toString(16).padStart(2, "0")}`,
  );
}
