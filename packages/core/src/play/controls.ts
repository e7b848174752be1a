import { followHotspot } from "./history";
import type { InputContext } from "./input-context";
import type { PrototypeHotspot } from "./prototype";

/** The state of the toggles and text fields, by control id. */
export interface ControlValues {
  toggledIds: readonly string[];
  /** Held in memory only: never recorded, stored or sent. */
  textsById: Readonly<Record<string, string>>;
}

export const INITIAL_CONTROL_VALUES: ControlValues = { toggledIds: [], textsById: {} };

export function isToggled({ toggledIds }: ControlValues, { target }: PrototypeHotspot): boolean {
  return target.type === "toggle" && toggledIds.includes(target.controlId);
}

export function getFieldText({ textsById }: ControlValues, { target }: PrototypeHotspot): string {
  return target.type === "input" ? (textsById[target.controlId] ?? "") : "";
}

/** Returns `values` itself unless `hotspot` is a toggle. */
export function flipToggle(values: ControlValues, hotspot: PrototypeHotspot): ControlValues {
  if (hotspot.target.type !== "toggle") return values;
  const { controlId } = hotspot.target;
  const otherIds = values.toggledIds.filter((id) => id !== controlId);
  return {
    ...values,
    toggledIds: isToggled(values, hotspot) ? otherIds : [...otherIds, controlId],
  };
}

/** Returns `values` itself unless `hotspot` is a text field. */
export function setFieldText(
  values: ControlValues,
  { target }: PrototypeHotspot,
  text: string,
): ControlValues {
  if (target.type !== "input") return values;
  return { ...values, textsById: { ...values.textsById, [target.controlId]: text } };
}

export interface PlayControls {
  /** Keeps its identity between `controls` events. */
  getControlValues(): ControlValues;
  setControlValues(values: ControlValues): void;
  handleTextChange(hotspot: PrototypeHotspot, text: string): void;
  /** Enter in a text field. */
  handleTextSubmit(hotspot: PrototypeHotspot): void;
}

export function createControls(context: InputContext): PlayControls {
  let values = INITIAL_CONTROL_VALUES;

  function setControlValues(nextValues: ControlValues): void {
    if (nextValues === values) return;
    values = nextValues;
    context.emit({ type: "controls" });
  }

  return {
    getControlValues: () => values,
    setControlValues,
    handleTextChange(hotspot, text) {
      const screenId = context.getCurrentScreen()?.id;
      if (screenId && text !== "" && getFieldText(values, hotspot) === "")
        context.emit({ type: "input", screenId, hotspotId: hotspot.id });
      setControlValues(setFieldText(values, hotspot, text));
    },
    handleTextSubmit(hotspot) {
      const navigation = followHotspot(context.getPrototype(), context.getHistory(), hotspot);
      if (navigation && context.acceptsInput()) context.navigate(navigation, "hotspot");
    },
  };
}
