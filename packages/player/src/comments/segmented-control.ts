import { createButton, createElement } from "../ui/dom";

interface SegmentedControl {
  element: HTMLElement;
  render(labels: [string, string], isSecondSelected: boolean): void;
}

/** A choice between two options. */
export function createSegmentedControl(
  label: string,
  onChange: (isSecondSelected: boolean) => void,
): SegmentedControl {
  const buttons = [false, true].map((isSecond) =>
    createButton({ label: "", variant: "ghost", onPress: () => onChange(isSecond) }),
  );
  return {
    element: createElement(
      "div",
      { class: "segments", role: "group", "aria-label": label },
      ...buttons,
    ),
    render(labels, isSecondSelected) {
      for (const [index, button] of buttons.entries()) {
        button.textContent = labels[index] ?? "";
        button.setAttribute("aria-pressed", String(index === Number(isSecondSelected)));
      }
    },
  };
}
