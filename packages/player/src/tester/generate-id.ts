/** A version 4 UUID. Plain http has no `randomUUID`, and the uuid package exceeds the page's budget. */
export function generateId(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(36));
  return "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, (_match, index: number) =>
    ((bytes[index] ?? 0) % 16).toString(16),
  );
}
