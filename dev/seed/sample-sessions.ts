import type { Point } from "@taptrail/core/geometry/rect";
import type { EndReason } from "@taptrail/protocol/sessions";
import type { PlantShopScreenName } from "./artwork/plant-shop/theme";

/** The name of a hotspot on the current screen, or the position of a missed tap in points. */
export type SampleStep = string | Point;

interface SampleSession {
  steps: SampleStep[];
  reason: EndReason;
  hasVoice?: boolean;
}

export const VISITED_SCREEN_NAMES: PlantShopScreenName[] = [
  "Shop",
  "Monstera",
  "Added to basket",
  "My plants",
  "Guides",
  "Basket",
  "Delivery",
  "Payment",
  "Placing order",
  "Order placed",
];

const LOW_LIGHT_CHIP = { x: 129, y: 324 };
const SNAKE_PLANT = { x: 286, y: 457 };
const HEART = { x: 348, y: 76 };
const QUANTITY = { x: 260, y: 230 };
const FRIDAY = { x: 267, y: 452 };
const EVENING = { x: 195, y: 678 };

const START = "Get started";
const ADD = ["Add to basket", "View basket"];
const PAY = ["Continue", "Pay"];
const BUY = [...ADD, "Check out", ...PAY];

export const SAMPLE_SESSIONS: SampleSession[] = [
  { steps: [START, "Monstera", ...BUY], reason: "finished", hasVoice: true },
  {
    steps: [
      START,
      LOW_LIGHT_CHIP,
      LOW_LIGHT_CHIP,
      "Guides tab",
      "Shop tab",
      "Monstera",
      HEART,
      ...BUY,
    ],
    reason: "finished",
    hasVoice: true,
  },
  {
    steps: [START, LOW_LIGHT_CHIP, "Banner", ...ADD, "Check out", FRIDAY, FRIDAY, EVENING, FRIDAY],
    reason: "gave-up",
    hasVoice: true,
  },
  { steps: [START, "Banner", ...BUY], reason: "finished" },
  { steps: [START, SNAKE_PLANT, LOW_LIGHT_CHIP], reason: "left" },
  { steps: [START, LOW_LIGHT_CHIP, "Monstera", ...BUY], reason: "finished", hasVoice: true },
  {
    steps: [START, "My plants tab", "Add a plant", SNAKE_PLANT, "Monstera", ...BUY],
    reason: "finished",
  },
  { steps: [START, "Monstera", ...ADD, "Check out", FRIDAY, ...PAY], reason: "finished" },
  { steps: [START, LOW_LIGHT_CHIP, "Monstera", ...ADD, QUANTITY], reason: "finished" },
  { steps: [START, "Monstera", ...BUY], reason: "finished", hasVoice: true },
  {
    steps: [START, "Monstera", ...ADD, "Check out", EVENING, "Continue", "Change", FRIDAY, ...PAY],
    reason: "finished",
  },
  { steps: [START, LOW_LIGHT_CHIP, "Banner", ...BUY], reason: "finished" },
];
