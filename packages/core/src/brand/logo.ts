export const LOGO_COLOR = "#0d5ce8";

/** The mark: a tap, with a trail of dots that curves into it. Every icon is derived from this. */
export function renderLogoSvg(color: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48" fill="${color}"><circle cx="31" cy="17" r="12.5" fill="none" stroke="${color}" stroke-width="3.5"/><circle cx="31" cy="17" r="6"/><circle cx="23" cy="37.5" r="3.6"/><circle cx="13.6" cy="41.6" r="2.8" opacity=".7"/><circle cx="5.2" cy="40.4" r="2.1" opacity=".45"/></svg>`;
}
