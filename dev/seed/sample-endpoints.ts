import type { EndpointFields } from "@taptrail/protocol/entities/endpoint";
import type { PlantShopScreenName } from "./artwork/plant-shop/theme";

interface SampleEndpoint extends Partial<EndpointFields> {
  method: EndpointFields["method"];
  path: string;
  /** A screen's name, then a hotspot's unless the pin is on the screen itself. */
  pins: [screenName: PlantShopScreenName, hotspotName?: string][];
}

const AUTHORIZATION = { key: "Authorization", value: "Bearer {{token}}" };
const MONSTERA = { id: "monstera", name: "Monstera", price: 3800, light: "bright" };
const PILEA = { id: "pilea", name: "Pilea", price: 1400, light: "medium" };
const BASKET = {
  items: [
    { id: "item_1", plantId: "monstera", quantity: 1 },
    { id: "item_2", plantId: "pilea", quantity: 1 },
  ],
  total: 5200,
  currency: "GBP",
};
const SLOT = { id: "thu-morning", day: "Thursday", from: "08:00", to: "12:00" };

function formatJson(value: unknown): string {
  return JSON.stringify(value, null, 2);
}

/** In call order: a hotspot's calls follow the order of this list. */
export const SAMPLE_ENDPOINTS: SampleEndpoint[] = [
  {
    method: "POST",
    path: "/sessions",
    tag: "Account",
    summary: "Start a guest session",
    bodyExample: formatJson({ locale: "{{locale}}" }),
    responseExample: formatJson({ token: "guest-token", expiresIn: 3600 }),
    pins: [["Welcome", "Get started"]],
  },
  {
    method: "GET",
    path: "/me/plants",
    tag: "Account",
    summary: "List the customer's own plants",
    headers: [AUTHORIZATION],
    responseExample: formatJson({ items: [{ plantId: "pilea", waterInDays: 2 }] }),
    pins: [["My plants"]],
  },
  {
    method: "GET",
    path: "/plants",
    tag: "Catalogue",
    summary: "Search the plants on sale",
    params: [
      { in: "query", key: "light", value: "bright" },
      { in: "query", key: "limit", value: "20" },
      { in: "query", key: "cursor", value: "" },
    ],
    headers: [{ key: "Accept-Language", value: "{{locale}}" }],
    responseExample: formatJson({ items: [MONSTERA, PILEA], nextCursor: null }),
    pins: [["Shop"]],
  },
  {
    method: "GET",
    path: "/plants/{id}",
    tag: "Catalogue",
    summary: "Get a plant with its care notes",
    params: [{ in: "path", key: "id", value: "monstera" }],
    responseExample: formatJson({ ...MONSTERA, inStock: true, care: { water: "weekly" } }),
    pins: [
      ["Shop", "Banner"],
      ["Shop", "Monstera"],
    ],
  },
  {
    method: "GET",
    path: "/guides",
    tag: "Catalogue",
    summary: "List care guides",
    responseExample: formatJson({ items: [{ id: "repotting", minutes: 4 }] }),
    pins: [["Guides"]],
  },
  {
    method: "POST",
    path: "/basket/items",
    tag: "Basket",
    summary: "Add a plant to the basket",
    headers: [AUTHORIZATION],
    bodyExample: formatJson({ plantId: "monstera", quantity: 1 }),
    responseExample: formatJson(BASKET),
    pins: [["Monstera", "Add to basket"]],
  },
  {
    method: "GET",
    path: "/basket",
    tag: "Basket",
    summary: "Get the basket and its total",
    headers: [AUTHORIZATION],
    responseExample: formatJson(BASKET),
    pins: [
      ["Shop", "Basket tab"],
      ["Added to basket", "View basket"],
    ],
  },
  {
    method: "PATCH",
    path: "/basket/items/{id}",
    tag: "Basket",
    summary: "Change an item's quantity",
    params: [{ in: "path", key: "id", value: "item_1" }],
    headers: [AUTHORIZATION],
    bodyExample: formatJson({ quantity: 2 }),
    pins: [],
  },
  {
    method: "DELETE",
    path: "/basket/items/{id}",
    tag: "Basket",
    summary: "Remove an item",
    params: [{ in: "path", key: "id", value: "item_2" }],
    headers: [AUTHORIZATION],
    pins: [],
  },
  {
    method: "GET",
    path: "/delivery/slots",
    tag: "Checkout",
    summary: "List free delivery slots",
    params: [{ in: "query", key: "days", value: "7" }],
    headers: [AUTHORIZATION],
    responseExample: formatJson({ items: [SLOT] }),
    pins: [
      ["Basket", "Check out"],
      ["Payment", "Change"],
    ],
  },
  {
    method: "PUT",
    path: "/delivery",
    tag: "Checkout",
    summary: "Reserve a delivery slot",
    headers: [AUTHORIZATION],
    bodyExample: formatJson({ slotId: SLOT.id, note: "Leave it at the neighbour's" }),
    responseExample: formatJson({ slot: SLOT, heldForMinutes: 15 }),
    pins: [["Delivery", "Continue"]],
  },
  {
    method: "POST",
    path: "/payments",
    tag: "Checkout",
    summary: "Charge the saved card",
    headers: [AUTHORIZATION, { key: "Content-Type", value: "application/x-www-form-urlencoded" }],
    bodyExample: "amount=5200\ncurrency=GBP\nsource=saved-card",
    responseExample: formatJson({ id: "pay_71", status: "captured" }),
    pins: [["Payment", "Pay"]],
  },
  {
    method: "POST",
    path: "/orders",
    tag: "Orders",
    summary: "Place the order",
    headers: [AUTHORIZATION],
    bodyExample: formatJson({ paymentId: "pay_71", slotId: SLOT.id, isGift: false }),
    responseExample: formatJson({ id: 2048, status: "placed", total: 5200 }),
    pins: [["Payment", "Pay"]],
  },
  {
    method: "GET",
    path: "/orders/{id}",
    tag: "Orders",
    summary: "Track an order",
    params: [{ in: "path", key: "id", value: "2048" }],
    headers: [AUTHORIZATION],
    responseExample: formatJson({ id: 2048, status: "packed", slot: SLOT }),
    pins: [["Order placed", "Track order"], ["Track order"]],
  },
];
