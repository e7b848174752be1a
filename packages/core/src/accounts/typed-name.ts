function normalizeName(name: string): string {
  return name
    .normalize("NFKC")
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase();
}

/** Ignores what a keyboard changes by itself: case, spacing and the style of quotes. */
export function matchesTypedName(typedText: string, name: string): boolean {
  return normalizeName(typedText) === normalizeName(name);
}
