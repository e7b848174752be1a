// Blocks the first paint, so that the blank page already has the chosen theme's background.
{
  const preference = localStorage.getItem("taptrail.theme");
  if (preference === "light" || preference === "dark") {
    document.documentElement.classList.add(preference);
  }
}
