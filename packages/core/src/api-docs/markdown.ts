import MarkdownIt from "markdown-it";

type Token = ReturnType<MarkdownIt["parse"]>[number];

export interface MarkdownSpan {
  text: string;
  isStrong?: boolean;
  isEmphasized?: boolean;
  isStruck?: boolean;
  isCode?: boolean;
  /** Only http, https and mailto. */
  href?: string;
}

export type MarkdownBlock = {
  /** The number of lists and quotations around the block. */
  depth: number;
  /** The bullet or number, on the first block of a list item. */
  marker?: string;
} & (
  | { kind: "paragraph" | "heading"; spans: MarkdownSpan[] }
  | { kind: "code"; text: string }
  | { kind: "table"; rows: MarkdownSpan[][][] }
);

type SpanStyle = Omit<MarkdownSpan, "text">;

// Vendors write descriptions in HTML too. Its tags arrive as inline tokens, and none is rendered.
const parser = new MarkdownIt({ html: true }).disable("html_block");

const STYLES_BY_TAG = new Map<string, Exclude<keyof SpanStyle, "href">>([
  ["b", "isStrong"],
  ["strong", "isStrong"],
  ["em", "isEmphasized"],
  ["i", "isEmphasized"],
  ["s", "isStruck"],
  ["code", "isCode"],
]);
const LINE_TAG_PATTERN =
  /^(?:aside|blockquote|br|details|div|h[1-6r]|li|ol|p|pre|summary|table|tr|ul)$/;
const IGNORED_TAG_PATTERN = /^(?:font|img|small|span|su[bp]|tbody|thead|u)$/;

function filterHref(href: string | null | undefined): string | undefined {
  return href && /^(?:https?:\/\/|mailto:)/i.test(href) ? href : undefined;
}

/** The text that stands for an HTML tag. An unknown tag, such as `<your-token>`, stays as typed. */
function applyHtmlTag(html: string, style: SpanStyle): string {
  const tag = /^<\/?([\w-]+)/.exec(html)?.[1]?.toLowerCase() ?? "";
  const isOpening = !html.startsWith("</");
  const styleName = STYLES_BY_TAG.get(tag);
  if (styleName) style[styleName] = isOpening;
  else if (tag === "a") style.href = filterHref(/\shref=["']([^"']*)/i.exec(html)?.[1]);
  else if (tag === "td" || tag === "th") return " ";
  else if (LINE_TAG_PATTERN.test(tag)) return tag === "li" && isOpening ? "• " : "\n";
  else if (tag !== "" && !IGNORED_TAG_PATTERN.test(tag)) return html;
  return "";
}

/** Updates `style`, and returns the text of `token`. An image is never loaded, so it gives its label. */
function applyInlineToken(token: Token, style: SpanStyle): string {
  if (token.type === "html_inline") return applyHtmlTag(token.content, style);
  if (token.type === "softbreak") return " ";
  if (token.type === "hardbreak") return "\n";
  const styleName = STYLES_BY_TAG.get(token.tag);
  if (token.tag === "a") style.href = filterHref(token.attrGet("href"));
  else if (styleName && token.nesting !== 0) style[styleName] = token.nesting === 1;
  return token.content;
}

function readSpans({ children }: Token): MarkdownSpan[] {
  const spans: MarkdownSpan[] = [];
  const style: SpanStyle = {};
  for (const token of children ?? []) {
    const isLineStart = spans.at(-1)?.text.endsWith("\n") ?? true;
    const content = applyInlineToken(token, style);
    const text = isLineStart ? content.trimStart() : content;
    if (text !== "")
      spans.push({ ...style, text, ...(token.type === "code_inline" && { isCode: true }) });
  }
  return spans.at(-1)?.text === "\n" ? spans.slice(0, -1) : spans;
}

/** Reads Markdown into plain data, so that nothing in it can run or load. */
export function parseMarkdown(text: string): MarkdownBlock[] {
  const blocks: MarkdownBlock[] = [];
  let depth = 0;
  let marker: string | undefined;
  let parentType = "";
  for (const token of parser.parse(text, {})) {
    const lastBlock = blocks.at(-1);
    const tableRows = lastBlock?.kind === "table" ? lastBlock.rows : [];
    if (token.tag === "li" || token.tag === "blockquote") depth += token.nesting;
    if (token.type === "list_item_open") marker = token.info ? `${token.info}.` : "•";
    else if (token.type === "table_open") blocks.push({ kind: "table", depth, marker, rows: [] });
    else if (token.type === "tr_open") tableRows.push([]);
    else if (token.type === "fence" || token.type === "code_block")
      blocks.push({ kind: "code", depth, marker, text: token.content.trimEnd() });
    else if (token.type === "inline") {
      const spans = readSpans(token);
      const kind = parentType === "heading_open" ? "heading" : "paragraph";
      if (parentType === "th_open" || parentType === "td_open") tableRows.at(-1)?.push(spans);
      else if (spans.length > 0) blocks.push({ kind, depth, marker, spans });
    }
    if (blocks.at(-1) !== lastBlock) marker = undefined;
    parentType = token.type;
  }
  return blocks;
}
