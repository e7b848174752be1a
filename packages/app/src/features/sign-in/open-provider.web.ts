/** A full navigation: popups are often blocked, and the server's opener policy would isolate one. */
export async function openProvider(authorizationUrl: string): Promise<"redirected" | "cancelled"> {
  window.location.assign(authorizationUrl);
  return "redirected";
}
