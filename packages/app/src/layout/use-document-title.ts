/** Names the browser tab after the focused page. A phone has no such title. */
export function useDocumentTitle(..._parts: (string | undefined)[]): void {}
