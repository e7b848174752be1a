import type { ProjectDesign } from "../screen-design";
import { GUIDES_SCREEN, MY_PLANTS_SCREEN } from "./care-screens";
import { BASKET_SCREEN, DELIVERY_SCREEN, PAYMENT_SCREEN } from "./checkout-screens";
import { ORDER_PLACED_SCREEN, PLACING_ORDER_SCREEN, TRACK_ORDER_SCREEN } from "./order-screens";
import { ADDED_SCREEN, PRODUCT_SCREEN } from "./product-screens";
import { SHOP_SCREEN, WELCOME_SCREEN } from "./shop-screens";

export const PLANT_SHOP: ProjectDesign = {
  name: "Frond plant shop",
  sections: [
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
  ],
};
