export function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/** Matches text that contains every word of `query`, ignoring case and accents. */
export function createTextMatcher(query: string): (text: string) => boolean {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return () => true;
  return (text) => {
    const foldedText = foldText(text);
    return words.every((word) => foldedText.includes(word));
  };
}
