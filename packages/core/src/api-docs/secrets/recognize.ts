import { encodeLiterals, splitTemplate } from "../variables";

/** Every name that `isSecretEntry` accepts contains a match, so other text needs no closer look. */
export const SECRET_HINT_PATTERN =
  /pass|pwd|secret|token|key|auth|jwt|bearer|credential|cookie|sess|signature|csrf|xsrf/i;

const SECRET_WORD_PATTERN =
  /(?:passw(?:or)?d|passphrase|passcode|secret|token|(?:api|access|app|auth|private|secret)key|sess(?:ion)?id)$|^(?:pwd|jwt|bearer|credentials?|authori[sz]ation|cookie|csrf|xsrf)$/;
/** These also name ordinary values, as in `sort_key` or `auth_step`, so the value decides. */
const AMBIGUOUS_WORD_PATTERN = /^(?:key|auth|pass|session|signature)$/;
const SECRET_QUALIFIER_PATTERN =
  /^(?:access|account|admin|api|app|application|auth|client|consumer|db|encryption|functions|licen[cs]e|master|private|server|service|shared|signing|subscription|x)$/;
const ORDINARY_QUALIFIER_PATTERN =
  /^(?:boarding|cache|continuation|cursor|field|file|filter|foreign|group|idempotency|idempotent|image|issue|item|lookup|next|object|order|page|pagination|partition|prev|previous|primary|project|public|publishable|range|row|search|sort|sync|translation)$/;
/** After a secret word these name a fact about the secret, as in `token_url`. */
const DESCRIPTOR_PATTERN =
  /^(?:address|algo|algorithm|at|count|domain|enabled|endpoint|expiration|expires|expiry|format|hint|host|ids?|label|length|lifetime|limit|method|mode|name|path|policy|prefix|provider|required|scheme|scopes?|server|size|status|symbol|ttl|type|ur[il]|user|username|version)$/;

const TOKEN_SHAPES = [
  /(?:[sr]k_(?:live|test)|whsec)_\w{8,}/,
  /sk-[\w-]{20,}/,
  /(?:gh[oprsu]|github_pat|npm|shpat|hf)_[A-Za-z\d]{20}\w*/,
  /(?:glpat|PMAK|xox[abeprs])-[\w-]{10,}/,
  /A[KS]IA[A-Z\d]{16}/,
  /AIza[\w-]{30,}/,
  /(?:SG|ya29)\.[\w.-]{30,}/,
  /eyJ[\w-]{8,}\.[\w-]{2,}\.[\w-]*/,
  /-----BEGIN [A-Z ]{0,20}PRIVATE KEY-----[^"-]*(?:-----END [A-Z ]{0,20}PRIVATE KEY-----)?/,
];
const TOKEN_PATTERN = new RegExp(
  `(?<![\\w-])(?:${TOKEN_SHAPES.map(({ source }) => source).join("|")})`,
  "g",
);
/** The first group is what announces the secret: a URL's user, a scheme or a webhook's host. */
const ANNOUNCED_SECRET_PATTERNS = [
  ["password", /(:\/\/[^\s/:@"]{0,256}:)[^\s/"?#]{1,256}(?=@)/g],
  ["token", /(\bBearer )(?=[\w.~+/-]{0,64}\d)[\w.~+/=-]{12,}/g],
  ["webhookPath", /(hooks\.slack\.com\/services\/|discord\.com\/api\/webhooks\/)[\w/-]{20,}/g],
] as const;
/** One scan that rules out all of the patterns above, as it does for nearly every text. */
const SHAPE_HINT_PATTERN = new RegExp(
  [...TOKEN_SHAPES, /@|Bearer |hooks[./]/].map(({ source }) => source).join("|"),
);

export type EntryContext = "setting" | "data";

/** "X-API-Key" and "xApiKey2" both give x, api and key. */
export function splitWords(name: string): string[] {
  return (name.match(/[A-Z]+(?![a-z])|[A-Z]?[a-z]+/g) ?? []).map((word) => word.toLowerCase());
}

/** True for a generated string, and false for a word, a number, a path or an id such as "PROJ-12". */
export function looksGenerated(value: string): boolean {
  if (!/^[\w+/=-]{6,}$/.test(value) || /^[a-z]+[-_/]\d+$/i.test(value)) return false;
  return /[a-z]/i.test(value) && (/\d/.test(value) || /[a-z]{20}/i.test(value));
}

/** Replaces whatever has the shape of a secret. `getReplacement` is given a name for its kind. */
export function replaceSecretShapes(
  text: string,
  getReplacement: (kind: string) => string,
): string {
  if (!SHAPE_HINT_PATTERN.test(text)) return text;
  return encodeLiterals(text, (literal) =>
    ANNOUNCED_SECRET_PATTERNS.reduce(
      (result, [kind, pattern]) =>
        result.replace(pattern, (_match, prefix: string) => prefix + getReplacement(kind)),
      literal.replace(TOKEN_PATTERN, () => getReplacement("token")),
    ),
  );
}

function classifyName(name: string): "secret" | "qualified" | "ambiguous" | "ordinary" {
  const words = SECRET_HINT_PATTERN.test(name) ? splitWords(name) : [];
  const index = words
    .map((word) => SECRET_WORD_PATTERN.test(word) || AMBIGUOUS_WORD_PATTERN.test(word))
    .lastIndexOf(true);
  const qualifier = words[index - 1] ?? "";
  const isDescribed = words.slice(index + 1).some((word) => DESCRIPTOR_PATTERN.test(word));
  const isPassword = /passw|secret/.test(words[index] ?? "");
  if (index < 0 || isDescribed || (!isPassword && ORDINARY_QUALIFIER_PATTERN.test(qualifier)))
    return "ordinary";
  if (words.some((word) => SECRET_WORD_PATTERN.test(word))) return "secret";
  if (SECRET_QUALIFIER_PATTERN.test(qualifier)) return "secret";
  return qualifier !== "" && words[index] !== "session" ? "qualified" : "ambiguous";
}

/** True when `name` is a secret's, whatever its value. */
export function isSecretName(name: string): boolean {
  return classifyName(name) === "secret";
}

/** False for `Bearer {{token}}` and for stand-ins such as "string". */
function holdsLiteral(value: string): boolean {
  const parts = splitTemplate(value);
  const literal = parts.flatMap(({ text, variableName }) => (variableName ? [] : text)).join("");
  const harmlessPattern = parts.some((part) => part.variableName)
    ? /^(?:[a-z-]{2,20}\d{0,3} |AWS4-HMAC-SHA256 )?(?:[\w-]+=|[\s:;,"])*$/i
    : /^\s*(?:true|false|null|none|string|<secret>|<string>|<file:.*>)?$/i;
  return !harmlessPattern.test(literal);
}

/**
 * True when the words of `name` make `value` a secret. A name such as `STRIPE_KEY` is enough in a
 * setting (a variable or a header). In data (a param or a body) the value must also look generated.
 */
export function isSecretEntry(name: string, value: string, context: EntryContext): boolean {
  const kind = classifyName(name);
  if (kind === "ordinary" || !holdsLiteral(value)) return false;
  return (
    kind === "secret" || (kind === "qualified" && context === "setting") || looksGenerated(value)
  );
}

/** An empty variable counts by its name, so that it is already marked when it gets a value. */
export function isSecretVariable(name: string, value: string): boolean {
  if (value === "") return ["secret", "qualified"].includes(classifyName(name));
  return isSecretEntry(name, value, "setting") || replaceSecretShapes(value, () => "") !== value;
}
