import * as z from "@taptrail/protocol/zod";
import { createStore, useStore } from "zustand";
import { preferenceStore } from "@/platform/preference-store";

const PREFERENCE_KEY = "taptrail.card-size";

export const CARD_SIZES = ["small", "medium", "large"] as const;
export type CardSize = (typeof CARD_SIZES)[number];

const cardSizeStore = createStore<CardSize>(() =>
  z.enum(CARD_SIZES).catch("medium").parse(preferenceStore.getItem(PREFERENCE_KEY)),
);

/** The size of the grid's cards, which this device keeps for all projects. */
export function useCardSize(): CardSize {
  return useStore(cardSizeStore);
}

export function setCardSize(size: CardSize): void {
  cardSizeStore.setState(size);
  preferenceStore.setItem(PREFERENCE_KEY, size);
}
