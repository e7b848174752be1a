// Unistyles reads `screen.orientation` at start, which WebKitGTK and Safari before 16.4 lack.
if (screen.orientation === undefined) {
  const portraitQuery = matchMedia("(orientation: portrait)");
  Object.defineProperty(screen, "orientation", {
    get: () => ({ type: portraitQuery.matches ? "portrait-primary" : "landscape-primary" }),
  });
}
