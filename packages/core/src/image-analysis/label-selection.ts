import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { selectActionLabels } from "./action-labels";
import { findSmallestEnclosing, inflateRect, isInside } from "./box-math";
import { findCheckbox } from "./checkboxes";
import { MAX_CONTROL_HEIGHT, MAX_PHONE_WIDTH, MAX_ROW_HEIGHT } from "./control-sizes";
import { groupLabels, includeHeaderPicture, padCheckbox, padLabel } from "./label-boxes";
import { isText } from "./label-shapes";
import type { Label } from "./labels";
import { findInlineLinks } from "./link-labels";
import type { PageFeatures } from "./page-features";

const MAX_BUTTON_WIDTH = 200;

interface Surroundings {
  controls: Rect[];
  /** Those of `controls` that are rows of a list. */
  rows: Rect[];
  /** What a label's box must not reach. */
  obstacles: Rect[];
}

/** The boxes of the links and the checkbox in `label`. In a row, bold is only emphasis. */
function listPartBoxes(label: Label, parent: Rect, page: Rect, obstacles: Rect[]): Rect[] {
  if (!label.hasPlainBackground || parent.w <= MAX_BUTTON_WIDTH) return [];
  const neighbors = [...obstacles, ...label.words];
  const checkbox = findCheckbox(label);
  const links = findInlineLinks(label, parent.h > MAX_ROW_HEIGHT || parent.w > MAX_PHONE_WIDTH);
  const linkBoxes = links.map((link) => padLabel(link, page, neighbors));
  return checkbox ? [padCheckbox(checkbox, neighbors), ...linkBoxes] : linkBoxes;
}

/** The boxes of the labels, links and checkboxes that act apart from the controls around them. */
export function selectLabelBoxes(
  { page, labels, surfaces }: PageFeatures,
  { controls, rows, obstacles }: Surroundings,
): Rect[] {
  const parents = new Map(
    labels.map((label) => [label, findSmallestEnclosing(label, controls) ?? page]),
  );
  const buttons = surfaces.filter((surface) => surface.h <= MAX_CONTROL_HEIGHT && isText(surface));
  const neighbors = [...obstacles, ...buttons];

  function listActionBoxes(parent: Rect): Rect[] {
    const control = {
      ...parent,
      labels: labels.filter((label) => parents.get(label) === parent),
      isRow: rows.includes(parent),
      buttons: buttons.filter((button) => isInside(button, inflateRect(parent, -4))),
    };
    // Text outside any control can still be a link.
    const actionLabels = parent === page ? control.labels : selectActionLabels(control, page);
    const isStepperSized = parent.w <= MAX_BUTTON_WIDTH && parent.h <= MAX_CONTROL_HEIGHT;
    return groupLabels(control.labels, page)
      .filter(({ members }) =>
        members.some((label) => label.hasPlainBackground && actionLabels.includes(label)),
      )
      .map((group) => padLabel(includeHeaderPicture(group, surfaces), page, neighbors))
      .map((box) => (isStepperSized ? { ...box, y: parent.y, h: parent.h } : box));
  }

  return [
    ...[page, ...controls].flatMap(listActionBoxes),
    ...[...parents].flatMap(([label, parent]) => listPartBoxes(label, parent, page, neighbors)),
  ];
}
