import { renderLogoSvg } from "@taptrail/core/brand/logo";
import { createElement as createSvgElement, type IconNode } from "lucide";

/** Strings among `children` become text nodes, so they are never parsed as markup. */
export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  attributes: Record<string, string> = {},
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  for (const [name, value] of Object.entries(attributes)) element.setAttribute(name, value);
  element.append(...children);
  return element;
}

export function createIcon(icon: IconNode): SVGElement {
  return createSvgElement(icon, { class: "icon", "aria-hidden": "true", "stroke-width": 1.75 });
}

interface ButtonOptions {
  label: string;
  variant?: "primary" | "secondary" | "ghost";
  icon?: IconNode;
  onPress(): void;
}

export function createButton({
  label,
  variant = "secondary",
  icon,
  onPress,
}: ButtonOptions): HTMLButtonElement {
  const button = createElement("button", { type: "button", class: `button ${variant}` }, label);
  if (icon) button.prepend(createIcon(icon));
  button.addEventListener("click", () => onPress());
  return button;
}

/** The mark with the name beside it. */
export function createBrand(): HTMLElement {
  const mark = createElement("span", { "aria-hidden": "true" });
  mark.innerHTML = renderLogoSvg("currentColor");
  return createElement("div", { class: "brand" }, mark, "Taptrail");
}
