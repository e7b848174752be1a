export const VIEWPORT_KINDS = ["phone", "tablet", "desktop"] as const;

export type ViewportKind = (typeof VIEWPORT_KINDS)[number];
