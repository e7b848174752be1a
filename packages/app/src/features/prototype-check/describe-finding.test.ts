import { checkPrototype } from "@taptrail/core/flow/check";
import { expect, test } from "vitest";
import { createLabeledView } from "../../../../../test/support/readings";
import { describeFinding } from "./describe-finding";

test.each([
  ["unlinked", [{}], "“Check out” needs a target"],
  [
    "covered",
    [{ to: "Delivery" }, { to: "Delivery" }],
    "Another hotspot takes the taps meant for “Check out”",
  ],
])("a finding of the kind %s names its hotspot by its label", (kind, hotspots, expected) => {
  const findings = checkPrototype(createLabeledView("Check out", hotspots));

  expect(findings.filter((finding) => finding.kind === kind).map(describeFinding)).toEqual([
    expected,
  ]);
});
