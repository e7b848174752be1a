import type { IconNode } from "lucide";
import { createBrand, createElement, createIcon } from "./dom";
import "./base.css";

/** The JSON that the server embedded in the page. */
export function readPageData<Data>(): Data {
  return JSON.parse(document.getElementById("page-data")?.textContent ?? "null");
}

interface MessagePage {
  icon: IconNode;
  title: string;
  description: string;
}

/** Replaces the page with a centred message, with `children` below it. */
export function showMessagePage(
  { icon, title, description }: MessagePage,
  ...children: Node[]
): void {
  const message = createElement(
    "main",
    { class: "message" },
    createElement("div", { class: "icon-well" }, createIcon(icon)),
    createElement("h1", {}, title),
    createElement("p", { class: "muted" }, description),
    ...children,
  );
  const footer = createElement("footer", {}, createBrand());
  document.body.replaceChildren(createElement("div", { class: "message-page" }, message, footer));
}
