// Blocks the first paint, so that the startup frame has the chosen theme and the right layout.
{
  const { classList } = document.documentElement;
  const preference = localStorage.getItem("taptrail.theme");
  if (preference === "light" || preference === "dark") classList.add(preference);
  if (JSON.parse(localStorage.getItem("taptrail.auth"))?.credentials) classList.add("signed-in");
}
