import type { BodyFormat } from "./request/media-type";
import { splitTemplate, type TemplatePart } from "./variables";

export type CodeLanguage = BodyFormat | "shell" | "javascript" | "python";
export type TokenKind = "plain" | "key" | "string" | "literal" | "keyword";

export interface Token extends TemplatePart {
  kind: TokenKind;
}

/** Rules in order of priority. A pattern must have no capture group. */
type Grammar = readonly (readonly [TokenKind, RegExp])[];

/** Each token becomes a text node, so the rest of a longer text is one plain token. */
const MAX_HIGHLIGHTED_LENGTH = 20_000;

const QUOTED_STRING = /"(?:[^"\\\n]|\\.)*"?/;
const QUOTED_KEY = /"(?:[^"\\\n]|\\.)*"(?=\s*:)/;
const FORM_GRAMMAR: Grammar = [["key", /(?:^|&)[^=&\n]+(?==)/]];

const GRAMMARS: Partial<Record<CodeLanguage, Grammar>> = {
  json: [
    // Keeps an unquoted `{{reference}}` in one token.
    ["plain", /\{\{[^{}"\n]+\}\}/],
    ["key", QUOTED_KEY],
    ["string", QUOTED_STRING],
    ["literal", /-?\b\d[\d.eE+-]*|\b(?:true|false|null)\b/],
  ],
  form: FORM_GRAMMAR,
  multipart: FORM_GRAMMAR,
  xml: [
    ["key", /<[/?]?[\w:.-]+|[/?]?>/],
    ["string", QUOTED_STRING],
  ],
  shell: [
    ["string", /'[^']*'|\\'|"[^"]*"/],
    ["key", /--?[a-zA-Z][\w-]*/],
    ["keyword", /\b(?:curl|printf)\b/],
  ],
  javascript: [
    ["key", QUOTED_KEY],
    ["string", QUOTED_STRING],
    ["string", /`(?:[^`\\]|\\.)*`?/],
    ["keyword", /\b(?:await|const|from|import|new)\b/],
  ],
  python: [
    ["string", /"""(?:[^"\\]|\\.|"(?!""))*(?:""")?/],
    ["key", QUOTED_KEY],
    ["string", QUOTED_STRING],
    ["keyword", /\b(?:import|None|open|print)\b/],
  ],
};

function createTokens(text: string, kind: TokenKind): Token[] {
  return splitTemplate(text).map((part) => ({ ...part, kind }));
}

function applyGrammar(code: string, grammar: Grammar): Token[] {
  const pattern = new RegExp(grammar.map(([, rule]) => `(${rule.source})`).join("|"), "gm");
  const tokens: Token[] = [];
  let offset = 0;
  for (const match of code.matchAll(pattern)) {
    const kind = grammar.find((_rule, index) => match[index + 1] !== undefined)?.[0] ?? "plain";
    tokens.push(
      ...createTokens(code.slice(offset, match.index), "plain"),
      ...createTokens(match[0], kind),
    );
    offset = match.index + match[0].length;
  }
  return [...tokens, ...createTokens(code.slice(offset), "plain")];
}

/** Splits `code`, valid or not, into tokens that join to it. Each `{{reference}}` is one token. */
export function tokenizeCode(code: string, language: CodeLanguage): Token[] {
  const grammar = GRAMMARS[language];
  const headLength =
    code.length > MAX_HIGHLIGHTED_LENGTH
      ? code.lastIndexOf("\n", MAX_HIGHLIGHTED_LENGTH) + 1
      : code.length;
  const head = code.slice(0, headLength);
  const tokens = grammar ? applyGrammar(head, grammar) : createTokens(head, "plain");
  if (headLength < code.length)
    tokens.push({ kind: "plain", text: code.slice(headLength), variableName: null });
  return tokens;
}
