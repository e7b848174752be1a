import type { ProjectDesign } from "../screen-design";
import { GUIDES_SCREEN, MY_PLANTS_SCREEN, WATERED_PLANTS_SCREEN } from "./care-screens";
import { BASKET_SCREEN, DELIVERY_SCREEN, PAYMENT_SCREEN } from "./checkout-screens";
import { SEARCH_SCREEN, TIP_SCREENS } from "./guide-screens";
import { ORDER_PLACED_SCREEN, PLACING_ORDER_SCREEN, TRACK_ORDER_SCREEN } from "./order-screens";
import {
  FILTERS_SCREEN,
  LIGHT_TIP_SCREEN,
  PLANT_MENU_SCREEN,
  REMOVE_PLANT_SCREEN,
  SAVED_SCREEN,
} from "./overlay-screens";
import { ADDED_SCREEN, PRODUCT_SCREEN } from "./product-screens";
import { SHOP_SCREEN, WELCOME_SCREEN } from "./shop-screens";

/** Twelve distinct, full-size screens. */
export const MAIN_SECTIONS: ProjectDesign["sections"] = [
  {
    name: "Browse",
    screens: [
      WELCOME_SCREEN,
      SHOP_SCREEN,
      PRODUCT_SCREEN,
      ADDED_SCREEN,
      MY_PLANTS_SCREEN,
      GUIDES_SCREEN,
    ],
  },
  {
    name: "Checkout",
    screens: [
      BASKET_SCREEN,
      DELIVERY_SCREEN,
      PAYMENT_SCREEN,
      PLACING_ORDER_SCREEN,
      ORDER_PLACED_SCREEN,
      TRACK_ORDER_SCREEN,
    ],
  },
];

export const PLANT_SHOP: ProjectDesign = {
  name: "Frond plant shop",
  sections: [
    ...MAIN_SECTIONS,
    { name: "Search and tips", screens: [SEARCH_SCREEN, ...TIP_SCREENS] },
    {
      name: "Overlays and states",
      screens: [
        FILTERS_SCREEN,
        PLANT_MENU_SCREEN,
        REMOVE_PLANT_SCREEN,
        SAVED_SCREEN,
        LIGHT_TIP_SCREEN,
        WATERED_PLANTS_SCREEN,
      ],
    },
  ],
};
