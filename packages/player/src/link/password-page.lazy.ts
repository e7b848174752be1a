import type { ErrorBody } from "@taptrail/protocol/errors";
import { LockKeyhole } from "lucide";
import { createElement } from "../ui/dom";
import { showMessagePage } from "../ui/page";
import "./password-page.css";

const COUNTDOWN_INTERVAL_MS = 250;

const UNREACHABLE_ERROR: ErrorBody = {
  code: "unavailable",
  message: "Couldn't reach the server. Check your connection and try again.",
};

const BLOCKED_COOKIE_ERROR: ErrorBody = {
  code: "forbidden",
  message:
    "The password is right, but this browser blocks the cookie that opens the link. Allow cookies for this site and try again.",
};

/** Resolves to null when the server accepts `password` and the browser keeps its cookie. */
async function submitPassword(linkPath: string, password: string): Promise<ErrorBody | null> {
  try {
    const response = await fetch(`${linkPath}/unlock`, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({ password }),
    });
    if (!response.ok) return await response.json();
    const { status } = await fetch(`${linkPath}/prototype`, { method: "HEAD" });
    return status === 403 ? BLOCKED_COOKIE_ERROR : null;
  } catch {
    return UNREACHABLE_ERROR;
  }
}

/** `retryAfter` is the number of seconds left of a lockout, or 0. */
export function showPasswordPage(linkPath: string, retryAfter: number): void {
  const input = createElement("input", {
    type: "password",
    autocomplete: "current-password",
    enterkeyhint: "go",
    "aria-describedby": "password-error",
  });
  const errorText = createElement("span", { role: "alert" });
  const countdown = createElement("span", { role: "timer" });
  const button = createElement("button", { class: "button primary" }, "Open prototype");
  const form = createElement(
    "form",
    { class: "password-form" },
    createElement("label", {}, "Password", input),
    createElement("p", { id: "password-error" }, errorText, " ", countdown),
    button,
  );

  function showError(message: string): void {
    errorText.textContent = message;
    input.setAttribute("aria-invalid", String(message !== ""));
    input.focus();
    input.select();
  }

  function countDownTo(endTime: number): void {
    const remainingSeconds = Math.ceil((endTime - Date.now()) / 1000);
    const isLockedOut = remainingSeconds > 0;
    input.disabled = isLockedOut;
    button.disabled = isLockedOut;
    countdown.textContent = isLockedOut ? `Try again in ${remainingSeconds} s.` : "";
    if (isLockedOut) setTimeout(() => countDownTo(endTime), COUNTDOWN_INTERVAL_MS);
    else showError("");
  }

  function startLockout(durationSeconds: number): void {
    input.value = "";
    showError("Too many wrong attempts.");
    countDownTo(Date.now() + durationSeconds * 1000);
  }

  form.addEventListener("submit", async (event) => {
    event.preventDefault();
    if (input.value === "") return showError("Enter the password");
    errorText.textContent = "";
    button.disabled = true;
    const error = await submitPassword(linkPath, input.value);
    if (!error || error.code === "gone" || error.code === "not_found") return location.reload();
    button.disabled = false;
    if (error.retryAfter) startLockout(error.retryAfter);
    else showError(error.message);
  });

  showMessagePage(
    {
      icon: LockKeyhole,
      title: "This prototype is protected",
      description: "Enter the password that came with the link.",
    },
    form,
  );
  input.focus();
  if (retryAfter > 0) startLockout(retryAfter);
}
