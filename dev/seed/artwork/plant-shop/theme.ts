import type { ScreenDesign } from "../screen-design";
import type { TextStyle } from "../text";

export type PlantShopScreenName =
  | "Welcome"
  | "Shop"
  | "Monstera"
  | "Added to basket"
  | "My plants"
  | "Guides"
  | "Basket"
  | "Delivery"
  | "Payment"
  | "Placing order"
  | "Order placed"
  | "Track order"
  | "Filters"
  | "Saved"
  | "Light tip"
  | "Plant menu"
  | "Remove plant"
  | "Watered plants"
  | "Search"
  | "Dark corners"
  | "Repotting"
  | "Winter";

export type PlantShopScreen = ScreenDesign<PlantShopScreenName>;

export const COLORS = {
  ink: "#22163b",
  muted: "#6f6785",
  divider: "#ebe8f2",
  field: "#f5f3fa",
  white: "#ffffff",
  coral: "#ff6844",
  violet: "#6b4df0",
  yellow: "#ffcd3f",
  green: "#148053",
  peach: "#ffdccb",
  lilac: "#ded3ff",
  butter: "#ffedb0",
  mint: "#d2f1dd",
  sky: "#d2e8ff",
  pink: "#ffd5e5",
};

export const TEXT = {
  display: { size: 40, weight: 800, color: COLORS.ink },
  title: { size: 30, weight: 800, color: COLORS.ink },
  heading: { size: 20, weight: 800, color: COLORS.ink },
  label: { size: 16, weight: 600, color: COLORS.ink },
  body: { size: 16, weight: 400, color: COLORS.muted },
  caption: { size: 13, weight: 500, color: COLORS.muted },
} satisfies Record<string, TextStyle>;
