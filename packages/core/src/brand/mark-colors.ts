/** Marks drawn on a designer's image. They ignore the theme and carry a halo. */
export const MARK_COLORS = {
  hotspot: "#2f7bff",
  shared: "#7c3aed",
  unlinked: "#dc2626",
  needsCheck: "#d97706",
  added: "#16a34a",
  removed: "#dc2626",
  comment: "#0d5ce8",
  resolvedComment: "#55555e",
  halo: "#ffffff",
} as const;
