import { foldText } from "../text/search";

/** Wordings that name the same screen, each with the one term that stands for them. */
const SYNONYMS: [RegExp, string][] = [
  [/\b((sign|log) ?(in|on)|(i |you )?already (have an? |a )(account|member(ship)?))\b/g, "login"],
  [
    /\b(sign ?up|registration|create (an |a |your )?(new |free )?account|don t have an account)\b/g,
    "register",
  ],
  [/\bcheck out\b/g, "checkout"],
  [/\b(shopping )?(basket|bag|cart)\b/g, "cart"],
  [/^index\d*$/, "home"],
  [/\bpreferences\b/g, "settings"],
  [/\bfavourite/g, "favorite"],
  [/\bforgotten\b/g, "forgot"],
  [/\b(password recovery|(recover|lost) password)\b/g, "forgot password"],
];

const STOP_WORDS = new Set(
  "a an the my your our to go back see view show open all page screen and of now instead here".split(
    " ",
  ),
);

export function removePlural(word: string): string {
  if (word.length <= 3 || !word.endsWith("s")) return word;
  return word
    .replace(/ies$/, "y")
    .replace(/(x|ch|sh|ss)es$/, "$1")
    .replace(/([^s])s$/, "$1");
}

/** The distinct words by which a label and a screen's name or title are compared. */
export function listTerms(text: string): string[] {
  const spacedText = foldText(text.replace(/(\p{Ll})(\p{Lu})/gu, "$1 $2"))
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim();
  const words = SYNONYMS.reduce(
    (result, [pattern, term]) => result.replace(pattern, term),
    spacedText,
  ).split(" ");
  // Short numbers are prices, counts and the ordering prefixes of file names.
  const terms = words.filter((word) => !STOP_WORDS.has(word) && !/^\d{0,2}$|^0\d+$/.test(word));
  return [...new Set(terms)];
}
