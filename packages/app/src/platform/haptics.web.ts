export function playHaptic(_name: "tick" | "confirm" | "lift"): void {}
