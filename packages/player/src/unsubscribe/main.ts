import { BellOff, CircleAlert } from "lucide";
import { createButton } from "../ui/dom";
import { showMessagePage } from "../ui/page";
import "../ui/fonts.css";
import "../ui/message-button.css";

async function stopCommentMail(): Promise<void> {
  showMessagePage({ icon: BellOff, title: "Stopping comment emails…", description: "" });
  const response = await fetch(location.pathname, { method: "POST" }).catch(() => null);
  const settingsButton = createButton({
    label: "Open Settings",
    onPress: () => location.assign("/settings"),
  });
  if (response?.status === 204) {
    const description = "You can switch them back on in Settings.";
    showMessagePage(
      { icon: BellOff, title: "Comment emails are off", description },
      settingsButton,
    );
    return;
  }
  showMessagePage(
    {
      icon: CircleAlert,
      title: "Couldn't stop the emails",
      description: "Try again, or switch them off in Settings.",
    },
    createButton({ label: "Retry", variant: "primary", onPress: stopCommentMail }),
    settingsButton,
  );
}

void stopCommentMail();
