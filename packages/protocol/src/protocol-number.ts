/**
 * Raise it in any release whose replies or writes an earlier one cannot read, such as a new enum
 * value or editable field. Release 1.0.0 sent no number, and counts as 1.
 */
export const PROTOCOL_NUMBER = 2;

/** Carries the server's PROTOCOL_NUMBER on every reply. */
export const PROTOCOL_HEADER = "Taptrail-Protocol";
