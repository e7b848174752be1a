/** A phone app is updated through its store. */
export const CAN_UPDATE_APP: boolean = false;

export function updateAppOnce(_serverProtocol: number): void {}
