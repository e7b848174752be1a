export const FONTS = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  mono: "JetBrainsMono_400Regular",
} as const;

/** The limit that text puts on the system's font scale. */
export const MAX_FONT_SCALE = 1.6;

export const RADIUS = { control: 6, card: 8, dialog: 12, sheet: 16, full: 999 } as const;

export const LAYOUT = {
  compactMaxWidth: 719,
  landscapeMinWidth: 560,
  landscapeMaxHeight: 480,
  landscapeSheetWidth: 560,
  landscapePanelWidth: 320,
  sidebarWidth: 264,
  inspectorWidth: 336,
  columnWidth: 720,
} as const;

export const MOTION_MS = { fast: 120, regular: 200 } as const;

const lightColors = {
  page: "#fffefc",
  card: "#faf8f4",
  field: "#f4f1ec",
  raised: "#fffefc",
  sidebar: "#f2f1ec",
  canvas: "#e9e7df",
  canvasDot: "#c9c7bd",
  text: "#26262b",
  muted: "#55555e",
  divider: "#dedcd6",
  outline: "#c9c8c6",
  fieldOutline: "#80808b",
  accent: "#0d5ce8",
  onAccent: "#ffffff",
  selected: "rgba(13, 92, 232, 0.08)",
  hovered: "rgba(13, 92, 232, 0.11)",
  pressed: "rgba(13, 92, 232, 0.16)",
  success: "#166534",
  warning: "#92400e",
  danger: "#b91c1c",
  shared: "#6d28d9",
  mutedTint: "#e9e7e4",
  accentTint: "#e6eefb",
  successTint: "#dfebe1",
  warningTint: "#f6e9dc",
  dangerTint: "#f8e3e1",
  sharedTint: "#ece3f8",
  destructive: "#b04138",
  onDestructive: "#ffffff",
  backdrop: "rgba(20, 20, 24, 0.4)",
};

export type Colors = typeof lightColors;

const darkColors: Colors = {
  page: "#1e1e23",
  card: "#25262c",
  field: "#32343b",
  raised: "#50525d",
  sidebar: "#131418",
  canvas: "#17171b",
  canvasDot: "#3c3c45",
  text: "#ededee",
  muted: "#b6b6bf",
  divider: "#33333a",
  outline: "#494952",
  fieldOutline: "#80808b",
  accent: "#5aa0ee",
  onAccent: "#131418",
  selected: "rgba(90, 160, 238, 0.12)",
  hovered: "rgba(90, 160, 238, 0.16)",
  pressed: "rgba(90, 160, 238, 0.22)",
  success: "#4ade80",
  warning: "#f59e0b",
  danger: "#fca5a5",
  shared: "#c4b5fd",
  mutedTint: "#35363d",
  accentTint: "#232f42",
  successTint: "#243b30",
  warningTint: "#3d3120",
  dangerTint: "#433034",
  sharedTint: "#363245",
  destructive: "#c44a4a",
  onDestructive: "#ffffff",
  backdrop: "rgba(0, 0, 0, 0.6)",
};

export const THEMES = {
  light: { colors: lightColors, overlayShadow: "0 8px 28px rgba(20, 20, 24, 0.14)" },
  dark: { colors: darkColors, overlayShadow: "0 8px 28px rgba(0, 0, 0, 0.5)" },
};

/** The colours in which text and icons are drawn. */
export type Tone =
  | "text"
  | "muted"
  | "accent"
  | "success"
  | "warning"
  | "danger"
  | "shared"
  | "onAccent"
  | "onDestructive";
