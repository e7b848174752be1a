const ALLOWED_PROTOCOLS = new Set(["http:", "https:", "mailto:", "tel:"]);

// The negative lookahead keeps "example.com:8080" from being read as a scheme.
const SCHEME_PATTERN = /^(tel:|[a-z][a-z\d+.-]*:(?!\d+([/?#]|$)))/i;
const EMAIL_PATTERN = /^[^\s/@]+@[^\s/@]+$/;

/** Returns `text` as an http, https, mailto or tel URL, or null. A bare host gets https. */
export function normalizeLinkUrl(text: string): string | null {
  const trimmedText = text.trim();
  const defaultScheme = EMAIL_PATTERN.test(trimmedText) ? "mailto:" : "https://";
  const candidate = SCHEME_PATTERN.test(trimmedText) ? trimmedText : defaultScheme + trimmedText;
  try {
    const url = new URL(candidate);
    // Browsers percent-encode a space in the host where Node throws.
    const hasDestination = (url.host || url.pathname) !== "" && !url.host.includes("%");
    return ALLOWED_PROTOCOLS.has(url.protocol) && hasDestination ? candidate : null;
  } catch {
    return null;
  }
}
