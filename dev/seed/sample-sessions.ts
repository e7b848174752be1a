import type { Point } from "@taptrail/core/geometry/rect";
import type { EndReason } from "@taptrail/protocol/sessions";
import { PLANT_SHOP_FIRST_DRAFT } from "./artwork/plant-shop/first-draft";
import { PLANT_SHOP } from "./artwork/plant-shop/project";
import type { PlantShopScreenName } from "./artwork/plant-shop/theme";
import type { ProjectDesign } from "./artwork/screen-design";

/** The name of a hotspot on the current screen, or the position of a missed tap in points. */
export type SampleStep = string | Point;

export interface SampleAttempt {
  steps: SampleStep[];
  /** Defaults to "finished". */
  reason?: EndReason;
  /** The ease rating. */
  rating?: number;
  /** Why they gave up, or else a comment on the rating. */
  text?: string;
  /** An editor's note on the last missed tap. */
  note?: string;
}

export interface SampleSession {
  /** One per task, in order. */
  attempts: SampleAttempt[];
  /** This and `wish` answer the two questions. */
  choiceIndexes?: number[];
  wish?: string;
  hasVoice?: boolean;
  /** Adds the session's notes and quotes to the report. */
  isInReport?: boolean;
}

export interface SampleRound {
  design: ProjectDesign;
  taskCount: number;
  /** How long ago the round was published. */
  ageInDays: number;
  isClosed: boolean;
  sessions: SampleSession[];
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
const CARE_FACTS = { x: 195, y: 625 };
const QUANTITY = { x: 260, y: 230 };
const FRIDAY = { x: 267, y: 452 };
const EVENING = { x: 195, y: 678 };

const START = "Get started";
const ADD = ["Add to basket", "View basket"];
const PAY = ["Continue", "Pay"];
const BUY = [...ADD, "Check out", ...PAY];

const BUY_FROM_BASKET = [START, "Basket", "Check out", ...PAY];
const OPEN_GUIDES = [START, "Guides tab"];
const TRY_OTHER_DAYS = [...ADD, "Check out", FRIDAY, FRIDAY, EVENING, FRIDAY];

export const FIRST_ROUND: SampleRound = {
  design: PLANT_SHOP_FIRST_DRAFT,
  taskCount: 1,
  ageInDays: 17,
  isClosed: true,
  sessions: [
    {
      attempts: [{ steps: [START, SNAKE_PLANT, "Monstera", ...BUY], rating: 5 }],
      choiceIndexes: [0],
      hasVoice: true,
    },
    {
      attempts: [
        {
          steps: [START, "Monstera", ...ADD, QUANTITY],
          reason: "gave-up",
          rating: 2,
          text: "I couldn't see what delivery costs.",
          note: "Looks for the delivery cost",
        },
      ],
      choiceIndexes: [0, 1],
      isInReport: true,
    },
    { attempts: [{ steps: [START, "Banner", ...BUY], rating: 6 }], choiceIndexes: [2] },
    { attempts: [{ steps: [START, "Banner", ...ADD, QUANTITY, QUANTITY], reason: "left" }] },
    {
      attempts: [{ steps: [START, "Guides tab", "Shop tab", "Monstera", ...BUY], rating: 4 }],
      choiceIndexes: [1],
      wish: "Say earlier that delivery is free.",
    },
    {
      attempts: [{ steps: [START, "Monstera", ...TRY_OTHER_DAYS, ...PAY], rating: 4 }],
      choiceIndexes: [0],
    },
    { attempts: [{ steps: [START, SNAKE_PLANT, "Monstera", ...ADD], rating: 3 }] },
    {
      attempts: [{ steps: [START, SNAKE_PLANT, "Banner", ...BUY], rating: 5 }],
      choiceIndexes: [0, 3],
    },
  ],
};

export const SECOND_ROUND: SampleRound = {
  design: PLANT_SHOP,
  taskCount: 2,
  ageInDays: 3,
  isClosed: false,
  sessions: [
    {
      attempts: [
        { steps: [START, "Monstera", ...BUY], rating: 7 },
        { steps: OPEN_GUIDES, rating: 6 },
      ],
      choiceIndexes: [0, 2],
      hasVoice: true,
    },
    {
      attempts: [
        {
          steps: [
            START,
            LOW_LIGHT_CHIP,
            LOW_LIGHT_CHIP,
            "Guides tab",
            "Shop tab",
            "Monstera",
            ...BUY,
          ],
          rating: 5,
          note: "Expects the filters to work",
        },
        { steps: OPEN_GUIDES, rating: 7, text: "I had already come across them." },
      ],
      choiceIndexes: [0],
      wish: "Let me filter by how much light a plant needs.",
      hasVoice: true,
    },
    {
      attempts: [
        {
          steps: [START, LOW_LIGHT_CHIP, "Banner", ...TRY_OTHER_DAYS],
          reason: "gave-up",
          rating: 2,
          text: "I'm only at home on Fridays.",
          note: "Taps Friday three times, and won't go on without it",
        },
        { steps: [START, "My plants tab", "Guides tab"], rating: 4 },
      ],
      choiceIndexes: [0, 1],
      wish: "I want to choose the delivery day.",
      hasVoice: true,
      isInReport: true,
    },
    {
      attempts: [
        { steps: [START, "Banner", ...BUY], rating: 7, text: "Quicker than going to the shop." },
        {
          steps: [START, "Monstera", CARE_FACTS, CARE_FACTS],
          reason: "gave-up",
          rating: 2,
          text: "I expected advice on the plant's own page.",
          note: "Taps the care facts, and never sees the Guides tab",
        },
      ],
      choiceIndexes: [2],
      isInReport: true,
    },
    { attempts: [{ steps: [START, SNAKE_PLANT, LOW_LIGHT_CHIP], reason: "left" }] },
    {
      attempts: [
        { steps: [START, LOW_LIGHT_CHIP, "Monstera", ...BUY], rating: 6 },
        { steps: [START, "My plants tab"], rating: 4 },
      ],
      choiceIndexes: [1],
      hasVoice: true,
    },
    {
      attempts: [
        {
          steps: [START, "My plants tab", "Add a plant", SNAKE_PLANT, "Monstera", ...BUY],
          rating: 6,
        },
        { steps: OPEN_GUIDES, rating: 6 },
      ],
      choiceIndexes: [0, 3],
    },
    {
      attempts: [
        { steps: [START, "Monstera", ...ADD, "Check out", FRIDAY, ...PAY], rating: 6 },
        {
          steps: [START, "Banner", CARE_FACTS],
          reason: "gave-up",
          rating: 1,
          text: "I took Guides for help with the app.",
        },
      ],
      choiceIndexes: [0],
      wish: "Call the tab Plant care.",
    },
    {
      attempts: [
        { steps: BUY_FROM_BASKET, rating: 7 },
        { steps: [START, "My plants tab", "Guides tab"], rating: 5 },
      ],
    },
    {
      attempts: [
        { steps: BUY_FROM_BASKET, rating: 7 },
        { steps: [START, LOW_LIGHT_CHIP, "Guides tab"], rating: 5 },
      ],
      choiceIndexes: [1, 2],
      hasVoice: true,
    },
    {
      attempts: [
        {
          steps: [
            START,
            "Monstera",
            ...ADD,
            "Check out",
            EVENING,
            "Continue",
            "Change",
            FRIDAY,
            ...PAY,
          ],
          rating: 5,
        },
        { steps: [START, LOW_LIGHT_CHIP], reason: "gave-up", rating: 2 },
      ],
      choiceIndexes: [0],
    },
    {
      attempts: [
        { steps: [START, LOW_LIGHT_CHIP, "Banner", ...BUY], rating: 7 },
        { steps: OPEN_GUIDES, rating: 6 },
      ],
      choiceIndexes: [2],
    },
  ],
};
